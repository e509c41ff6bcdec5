import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/ui/useNow';
import { nightNotice } from '@/lib/messages/night';

export const NightNotice = ({ event }) => {
  const notice = nightNotice(useNow(), event.timeZone);
  return (
    notice && (
      <Notice tone="warn" icon="moon">
        {notice}
      </Notice>
    )
  );
};
