import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Cautions, Confirmation, TextAndCost } from '@/components/messages/Confirmation';
import { questionOf } from '@/components/messages/SendSheet';
import { SkippedGuests } from '@/components/messages/SkippedGuests';
import { useFixedPreview } from '@/hooks/messages/useSendPreview';
import { useQueueStored } from '@/hooks/messages/useSends';
import { draftOf, orderOf } from '@/lib/messages/draft';
import { progressPath } from '@/lib/shell/routes';

const Question = ({ day, send, onClose }) => {
  const { t } = useTranslation();
  const order = orderOf({ ...draftOf(send), when: null });
  const query = useFixedPreview(day.id, { ...order, sendId: send.id });
  const preview = query.data;
  const count = preview?.guestIds.length;
  return (
    <Confirmation
      title={questionOf(order, count, t)}
      query={query}
      sending={useQueueStored(day.id, send.id, 'fire')}
      request={() => ({ guestIds: preview.guestIds })}
      refusal={preview?.refusal}
      onSent={({ id }) => router.push(progressPath(day, id))}
      onClose={onClose}
    >
      {count > 0 && (
        <>
          <TextAndCost preview={preview} />
          <Cautions {...{ day, order, preview }} />
          <SkippedGuests day={day} skipped={preview.skipped} />
        </>
      )}
    </Confirmation>
  );
};

/** Asks whether the planned or missed `send` should go at once, and then opens its progress. Closed without one. */
export const SendNowSheet = (props) => props.send && <Question {...props} />;
