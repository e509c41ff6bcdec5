import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useCopyGuests } from '@/hooks/guests/useCopyGuests';
import { cardsAndPeople, countOf, formatCount } from '@/lib/words';

const CopyButton = ({ guests, day, onCopied }) => {
  const { copy, busy, error } = useCopyGuests(day.id, guests);
  const [leftOut, setLeftOut] = useState(null);

  function tell({ added, repeats, refused }) {
    const copied = `${countOf(added, 'guest')} copied to ${day.label}.`;
    const told = repeats > 0 ? `${copied} ${formatCount(repeats)} on that list already.` : copied;
    if (refused.length > 0) return setLeftOut(`${told} ${formatCount(refused.length)} left out: ${refused[0].message}`);
    toast(told);
    onCopied();
  }

  return (
    <>
      {error && <Notice tone="bad">{error.message}</Notice>}
      {leftOut && <Notice tone="warn">{leftOut}</Notice>}
      {leftOut ? (
        <Button label="Done" onPress={onCopied} />
      ) : (
        <Button label={`Copy to ${day.label}`} busy={busy} onPress={() => copy(tell)} />
      )}
    </>
  );
};

/** Puts `guests` on the list of one of the other `days` too. */
export const CopyToDay = ({ guests, days, onCopied }) => {
  const [dayId, setDayId] = useState(null);
  const day = days.find(({ id }) => id === dayId) ?? days.find(({ type }) => type === 'wedding') ?? days[0];
  if (!day) return <Notice tone="warn">This event has no other day.</Notice>;
  return (
    <>
      <Text className="text-base text-label">
        {cardsAndPeople(guests)}, with their notes. Each gets a card of their own for that day, and nothing is sent yet.
      </Text>
      <ChoiceChips
        label="Day"
        options={days.map(({ id, label }) => ({ value: id, label }))}
        value={day.id}
        onChange={setDayId}
      />
      <CopyButton key={day.id} guests={guests} day={day} onCopied={onCopied} />
    </>
  );
};
