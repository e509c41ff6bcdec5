import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TellGuestsSheet } from '@/components/days/TellGuestsSheet';
import { lackedWords } from '@/lib/guests/lacking';
import { OutdatedNotice } from './OutdatedNotice';

/** Heads the page of a guest who was last told other details than today's. */
export const WhatGuestLacks = ({ day, guest }) => {
  const { t } = useTranslation();
  const [isTelling, setTelling] = useState(false);
  const canBeTexted = guest.phone !== null && !guest.optedOutAt;
  const tell = { label: t('guests.outdated.tell'), icon: 'send', onPress: () => setTelling(true) };
  return (
    <>
      {guest.outdated.length > 0 && (
        <OutdatedNotice
          dayId={day.id}
          guestIds={[guest.id]}
          title={t('guests.outdated.guest', { what: lackedWords(guest.outdated, t, day) })}
          notes={canBeTexted ? [] : [t('guests.outdated.byHand')]}
          action={canBeTexted && tell}
        />
      )}
      {isTelling && <TellGuestsSheet day={day} guest={guest} onClose={() => setTelling(false)} />}
    </>
  );
};
