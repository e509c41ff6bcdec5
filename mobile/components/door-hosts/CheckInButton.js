import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadCount } from '@/components/door/HeadCount';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useCheckIn } from '@/hooks/door-hosts/useGuestAtDoor';

/** Checks in a guest, or the rest of their party, with no card to scan. */
export const CheckInButton = ({ guest }) => {
  const { t } = useTranslation();
  const outside = guest.partySize - guest.checkedInCount;
  const [chosen, setChosen] = useState(Infinity);
  const count = Math.min(chosen, outside);
  const checkIn = useCheckIn(guest);
  return (
    <ConfirmButton
      label={t(guest.checkedInAt ? 'doorHosts.guest.admit.more' : 'door.admit.all')}
      icon="enter-outline"
      small
      title={t(guest.checkedInAt ? 'doorHosts.guest.admit.askMore' : 'doorHosts.guest.admit.ask', { name: guest.name })}
      message={t('doorHosts.guest.admit.message')}
      confirmLabel={t('doorHosts.guest.admit.confirm', { count })}
      onConfirm={() => checkIn.mutateAsync(count).then(() => toast(t('doorHosts.guest.admit.done', { count })))}
    >
      {outside > 1 && <HeadCount count={count} most={outside} onChange={setChosen} />}
    </ConfirmButton>
  );
};
