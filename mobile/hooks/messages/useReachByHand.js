import { useState } from 'react';
import { Linking } from 'react-native';
import { toast } from '@/components/ui/Toast';
import { shareText } from '@/lib/messages/share-text';
import { readyMade, smsFor } from '@/lib/messages/wording';

export const isWorthMarking = ({ reached, notReached }) => !reached || Boolean(notReached);

/** The ways to a guest that need no SMS. Each ends by offering to mark them: `offer` is for `MarkReachedSheet`. */
export function useReachByHand({ event, day }) {
  const [offered, setOffered] = useState(null);

  function mark(guest, note) {
    if (isWorthMarking(guest)) setOffered({ guest, note });
    else if (note) toast(note);
  }

  function call(guest) {
    Linking.openURL(`tel:${guest.phone}`).then(
      () => mark(guest),
      () => toast('This device cannot make calls.', 'bad'),
    );
  }

  function share(guest) {
    shareText(smsFor(guest, { wording: readyMade('invite', event), event, day }).body).then(
      (how) => how !== 'dismissed' && mark(guest, how === 'copied' && 'Invitation copied. Paste it into a chat.'),
      () => toast("The card could not be shared. Copy its link from the guest's messages.", 'bad'),
    );
  }

  return { call, share, mark, offer: { ...offered, onClose: () => setOffered(null) } };
}
