import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { PrintCardsButton } from '@/components/guests/PrintCardsButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useGuestText } from '@/hooks/messages/useMessages';
import { useOnline } from '@/hooks/remote/useOnline';
import { missedWording, reasonFor, remedyOf } from '@/lib/messages/not-reached';
import { dayPath } from '@/lib/shell/routes';
import { PreviewError } from './Confirmation';
import { SmsBubble } from './SmsBubble';

/** One guest's trouble, with their own copy of what they missed and every way to put it right. */
export const TroubleSheet = ({ row, actions }) => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const online = useOnline();
  const text = useGuestText(day.id, row.guestId, missedWording(row, event));
  const remedy = remedyOf(row);
  const button = (action, icon, enabled, onPress) => (
    <Button
      small
      variant="secondary"
      className="grow basis-[45%]"
      label={t(`notReached.actions.${action}`)}
      disabled={!enabled}
      {...{ icon, onPress }}
    />
  );
  const openGuest = () => {
    actions.close();
    router.push(dayPath(day, 'guests', row.guestId));
  };
  return (
    <Sheet open title={t('notReached.title')} subtitle={row.name} onClose={actions.close}>
      <View className="gap-0.5">
        <Text className="text-base font-semibold text-ink">
          {[row.phone && formatPhone(row.phone), t('notReached.doorCode', { code: row.doorCode })]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text className="text-sm text-label">{reasonFor(row, day, t)}</Text>
      </View>
      {text.data && <SmsBubble>{text.data}</SmsBubble>}
      <PreviewError query={text} />
      {!online && <Notice icon="cloud-offline-outline">{t('notReached.offline')}</Notice>}
      {!row.phone && <PrintCardsButton small dayId={day.id} guests={[{ id: row.guestId, name: row.name }]} />}
      <View className="flex-row flex-wrap gap-2">
        {remedy && button(remedy, 'send', online, () => actions.remedy([row]))}
        {row.phone && button('call', 'call-outline', true, () => actions.call(row))}
        {button('share', 'share-social-outline', text.data, () => actions.share(row, text.data))}
        {row.phone && button('fix', 'create-outline', online, () => actions.fix(row))}
        {button('mark', 'checkmark-circle-outline', online, () => actions.mark([row]))}
        {button('open', 'person-outline', true, openGuest)}
      </View>
    </Sheet>
  );
};
