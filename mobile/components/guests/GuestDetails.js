import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { phoneWords } from '@/lib/guests/guest-words';
import { AnswerChoice } from './AnswerChoice';
import { GuestEditor } from './GuestEditor';
import { PrintCardsButton } from './PrintCardsButton';
import { StopTextsSwitch } from './StopTextsSwitch';

/** Who the guest is, edited in place. */
export const GuestDetails = ({ event, guest }) => {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  if (editing) return <GuestEditor event={event} guest={guest} onClose={() => setEditing(false)} />;
  return (
    <Card
      icon="person"
      title={guest.name}
      action={
        <IconButton
          icon="create-outline"
          color="heading"
          label={t('guests.form.edit')}
          className="-mr-2"
          onPress={() => setEditing(true)}
        />
      }
    >
      <View className="flex-row flex-wrap gap-3">
        <Fact className="grow" label={t('guests.phone')} value={phoneWords(guest, t)} />
        <Fact
          className="grow"
          label={t('guests.form.partySize')}
          value={t('common.count.people', { count: guest.partySize })}
        />
      </View>
      {guest.notes !== '' && <Fact label={t('guests.form.notes')} value={guest.notes} />}
      {guest.phone === null && <PrintCardsButton small dayId={guest.dayId} guests={[guest]} />}
      {!guest.checkedInAt && <AnswerChoice guest={guest} />}
      {guest.phone !== null && <StopTextsSwitch guest={guest} />}
    </Card>
  );
};
