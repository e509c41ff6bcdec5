import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { FixNumberSheet } from '@/components/messages/FixNumberSheet';
import { MarkReachedSheet } from '@/components/messages/MarkReachedSheet';
import { openRemedy } from '@/components/messages/RemedySheet';
import { toast } from '@/components/ui/Toast';
import { useOneSheet } from '@/hooks/ui/useOneSheet';
import { remedyOf } from '@/lib/messages/not-reached';
import { shareText } from '@/lib/messages/share-text';
import { readGuestTroubles } from './useMessages';

/**
 * What a host can do about guests, and the `sheet` that it brings up. A guest here is `{guestId, name, phone, doorCode}`,
 * as a trouble is. `troubles` are all that a mark could close.
 */
export function useTroubleActions(day, troubles) {
  const { t } = useTranslation();
  const { sheet, show, close } = useOneSheet();

  function mark(guests, { note, onMarked } = {}) {
    const ids = new Set(guests.map(({ guestId }) => guestId));
    const theirs = troubles.filter(({ guestId }) => ids.has(guestId));
    show(<MarkReachedSheet {...{ day, guests, note, onMarked }} troubles={theirs} onClose={close} />);
  }

  const remedy = (rows) => openRemedy(rows, { day, show, close });

  // A new number changes the remedy, so the server is asked again. Without its answer the row's own button is left.
  async function offerInvitation(guest) {
    toast(t('notReached.fix.saved'));
    const row = (await readGuestTroubles(guest).catch(() => [])).find(remedyOf);
    if (row && row.remedy !== 'correct') remedy([row]);
    else close();
  }

  return {
    sheet,
    show,
    close,
    mark,
    remedy,
    fix: (row) => show(<FixNumberSheet row={row} onFixed={offerInvitation} onClose={close} />),
    /** `call` and `share` end by offering the mark, unless the guest `isReached`. */
    call: (guest) =>
      Linking.openURL(`tel:${guest.phone}`).then(
        () => guest.isReached || mark([guest]),
        () => toast(t('notReached.cannotCall'), 'bad'),
      ),
    share: (guest, text) =>
      shareText(text).then(
        (how) => {
          const note = how === 'copied' && t('notReached.copied');
          if (how !== 'dismissed' && !guest.isReached) mark([guest], { note });
          else if (note) toast(note);
        },
        () => toast(t('notReached.cannotShare'), 'bad'),
      ),
  };
}
