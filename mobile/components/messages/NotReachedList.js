import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { useOnline } from '@/hooks/remote/useOnline';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { isPlannedChange, linesOf, mostAlike, remedyOf, withMorningPlanned } from '@/lib/messages/not-reached';
import { readableWords, sendName } from '@/lib/messages/send-words';
import { dueWords } from '@/lib/reminders/when';
import { formatCount } from '@/lib/words';
import { NotReachedGuest } from './NotReachedGuest';
import { SendByline } from './SendRow';

// A ready-made text is not shown, since its sample holds one guest's link and door code.
const SendHeading = ({ event, send }) => {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 px-gutter pt-4">
      <Text role="heading" aria-level={2} className="text-lg font-semibold text-ink">
        {sendName(send, t)}
      </Text>
      {Boolean(send.text) && <Text className="text-sm text-ink">{readableWords(send.text, t)}</Text>}
      <SendByline event={event} send={send} />
    </View>
  );
};

const PlannedChange = ({ event, day }) => {
  const { t } = useTranslation();
  const next = usePlanned(day.id).data?.find(isPlannedChange);
  return (
    next && (
      <Text className="text-sm text-label">
        {t('notReached.changePlanned', { when: dueWords(next.dueAt, event, t) })}
      </Text>
    )
  );
};

const TroubleHeading = ({ event, day, rows, online, actions, ticks }) => {
  const { t } = useTranslation();
  const [{ trouble, send }] = rows;
  const alike = mostAlike(rows);
  const name = t(`notReached.troubles.${trouble}`);
  const label = alike.length > 1 && t(`notReached.forAll.${remedyOf(alike[0])}`);
  return (
    <View className={`flex-row items-center gap-2 border-b border-hairline px-gutter py-2 ${send ? '' : 'pt-5'}`}>
      <View className="flex-1">
        <Text role="heading" aria-level={send ? 3 : 2} className="text-base font-semibold text-heading">
          {name} ({formatCount(rows.length)})
        </Text>
        {trouble === 'outdated' && <PlannedChange event={event} day={day} />}
      </View>
      {label && !ticks.ids && (
        <Button
          small
          className="max-w-[50%]"
          variant={['failed', 'outdated'].includes(trouble) ? 'primary' : 'secondary'}
          label={label}
          aria-label={`${label}: ${[name, send && sendName(send, t)].filter(Boolean).join(', ')}`}
          disabled={!online}
          onPress={() => actions.remedy(alike)}
        />
      )}
    </View>
  );
};

const LINES = { send: SendHeading, trouble: TroubleHeading, guest: NotReachedGuest };

/** Each of `troubles` under its own send, with what can put it right. */
export const NotReachedList = ({ troubles, ...props }) => {
  const { t } = useTranslation();
  const online = useOnline();
  const planned = usePlanned(props.day.id).data ?? [];
  const renderLine = ({ item }) => {
    const Line = LINES[item.type];
    return <Line {...props} {...item} online={online} />;
  };
  return (
    <List
      ItemSeparatorComponent={null}
      data={linesOf(withMorningPlanned(troubles, planned))}
      getItemType={({ type }) => type}
      empty={t('common.nothingMatches')}
      renderItem={renderLine}
    />
  );
};
