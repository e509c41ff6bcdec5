import { useState } from 'react';
import { HeadCount } from '@/components/door/HeadCount';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useCheckIn } from '@/hooks/door-hosts/useGuestAtDoor';
import { peopleOf } from '@/lib/words';

/** Checks in a guest, or the rest of their party, with no card to scan. */
export const CheckInButton = ({ guest }) => {
  const outside = guest.partySize - guest.checkedInCount;
  const [chosen, setChosen] = useState(Infinity);
  const count = Math.min(chosen, outside);
  const checkIn = useCheckIn(guest);
  return (
    <ConfirmButton
      label={guest.checkedInAt ? 'Admit more' : 'Check in'}
      icon="enter-outline"
      small
      title={guest.checkedInAt ? `Admit more of ${guest.name}?` : `Check in ${guest.name}?`}
      message="They count as inside at every gate, and the door log names you."
      confirmLabel={`Check in ${peopleOf(count)}`}
      onConfirm={() => checkIn.mutateAsync(count).then(() => toast(`${peopleOf(count)} checked in`))}
    >
      {outside > 1 && <HeadCount count={count} most={outside} onChange={setChosen} />}
    </ConfirmButton>
  );
};
