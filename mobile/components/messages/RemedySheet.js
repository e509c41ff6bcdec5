import { router } from 'expo-router';
import { TellGuestsSheet } from '@/components/days/TellGuestsSheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSends } from '@/hooks/messages/useSends';
import { remedyOf } from '@/lib/messages/not-reached';
import { readyMade, wordingToRepeat } from '@/lib/messages/wording';
import { correctSendPath } from '@/lib/shell/routes';
import { ResendSheet } from './ResendSheet';
import { SendSheet } from './SendSheet';

/** Invites `guestIds` in the words and language of the send `lastSendId`, or ready-made where there is none. */
const InviteSheet = ({ guestIds, lastSendId, ...sheet }) => {
  const { event } = useWorkspace();
  const last = useSends(sheet.day.id, { enabled: Boolean(lastSendId) }).data?.find(({ id }) => id === lastSendId);
  if (lastSendId && !last) return null;
  return (
    <SendSheet order={{ ...readyMade('invite', event, guestIds), ...(last && wordingToRepeat(last)) }} {...sheet} />
  );
};

const RemedySheet = ({ rows, ...sheet }) => {
  const { event } = useWorkspace();
  const [{ send, invitationSendId, name }] = rows;
  const props = { ...sheet, guestIds: rows.map(({ guestId }) => guestId), name: rows.length === 1 ? name : undefined };
  switch (remedyOf(rows[0])) {
    case 'resend':
      return <ResendSheet send={send} {...props} />;
    case 'invite':
      return <InviteSheet lastSendId={invitationSendId} {...props} />;
    case 'remind':
      return <SendSheet order={readyMade('reminder', send ?? event, props.guestIds)} name={props.name} {...sheet} />;
    default:
      return <TellGuestsSheet {...props} />;
  }
};

/** Opens the remedy that `rows` share: its confirmation through `show`, or for a correction the form. */
export function openRemedy(rows, { day, show, close }) {
  if (rows[0].remedy !== 'correct') return show(<RemedySheet day={day} rows={rows} onClose={close} />);
  close();
  router.push(correctSendPath(day, rows[0].send.id));
}
