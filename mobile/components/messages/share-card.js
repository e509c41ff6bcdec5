import { toast } from '@/components/ui/Toast';
import { shareText } from '@/lib/messages/share-text';
import { defaultWording, smsFor } from '@/lib/messages/wording';

/** Passes the guest's invitation, with its card link and door code, to a chat app. */
export async function shareCard({ event, day, guest }) {
  const { body } = smsFor(guest, { wording: defaultWording('invite', event), event, day });
  try {
    if ((await shareText(body)) === 'copied') toast('Invitation copied. Paste it into a chat.');
  } catch {
    toast("The card could not be shared. Copy its link from the guest's messages.", 'bad');
  }
}
