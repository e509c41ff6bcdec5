// What a host should know before an SMS goes.
import { router } from 'expo-router';
import { missingDetails } from '@karibu/rules/templates.js';
import { SilentGatesWarning } from '@/components/door-hosts/SilentGatesWarning';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/ui/useNow';
import { momentAt } from '@/lib/messages/delivery';
import { nightNotice } from '@/lib/messages/night';
import { dayPath } from '@/lib/shell/routes';
import { ago } from '@/lib/words';

const RECENT_MS = 60 * 60_000;

/** Why this may be a bad moment to send to the audience `filter`. */
export const MomentWarnings = ({ event, day, filter }) => {
  const night = nightNotice(useNow(), event.timeZone);
  return (
    <>
      {filter === 'not_arrived' && <SilentGatesWarning day={day} />}
      {night && (
        <Notice tone="warn" icon="moon">
          {night}
        </Notice>
      )}
    </>
  );
};

export const LastReminded = ({ event, at }) => {
  const now = useNow();
  return (
    <Notice tone={now - Date.parse(at) < RECENT_MS ? 'warn' : 'neutral'} icon="time-outline">
      Last reminded {ago(at, now)} ({momentAt(at, event)}).
    </Notice>
  );
};

export const MissingDetails = ({ day }) => {
  const missing = missingDetails(day);
  if (missing.length === 0) return null;
  const add = () => router.push(dayPath(day, 'edit'));
  return (
    <Notice
      tone="warn"
      action={
        <Button small variant="secondary" label="Add" aria-label={`Add the ${missing.join(' and ')}`} onPress={add} />
      }
    >
      This day has no {missing.join(' or ')} yet, so the SMS leaves {missing.length > 1 ? 'them' : 'it'} out.
    </Notice>
  );
};
