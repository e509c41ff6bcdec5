import { Trans } from 'react-i18next';
import { Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TONES } from '@/components/ui/tones';
import { useDecoder } from '@/hooks/door/useDecoder';
import { useBacklog } from '@/hooks/door/useDoor';
import { useWording } from '@/hooks/door/useWording';
import { useIsKeyboardShown } from '@/hooks/forms/useIsKeyboardShown';
import { useNow } from '@/hooks/ui/useNow';
import { describeStatus } from '@/lib/scanner/status';
import { useIsAppSaved } from '@/lib/shell/offline-shell';

const TICK_MS = 2_000;
const ROW = 'flex-row flex-wrap items-center justify-between gap-x-3';

const Part = ({ tone, icon, text }) => (
  <View className="max-w-full flex-row items-center gap-1">
    <Icon name={icon} size={15} color={TONES[tone].color} />
    <Text className={`shrink text-xs font-medium ${TONES[tone].text}`}>{text}</Text>
  </View>
);

const Large = ({ children }) => <Text className="text-3xl font-bold text-heading">{children}</Text>;

/** The counter, and whether this phone can be trusted without a signal. */
export const DoorStatus = ({ day }) => {
  // "Synced just now" has to lapse even when nothing else changes.
  useNow(TICK_MS);
  const wording = useWording(day.timeZone);
  const device = { canDecode: useDecoder(), isAppSaved: useIsAppSaved() };
  const { readiness, sync, backlog } = describeStatus({ day, device, backlog: useBacklog() }, wording);
  // A small phone has room for the keyboard and the names found, but not for this too.
  if (useIsKeyboardShown()) return null;

  const { counts } = day;
  const share = counts?.guests ? counts.guestsIn / counts.guests : 0;
  return (
    <View className="bg-surface">
      <View className="gap-0.5 px-gutter py-2">
        {counts && (
          <Text className="text-base font-medium text-ink">
            <Trans
              i18nKey={'door.status.guestsIn'}
              count={counts.guests}
              values={{ inside: counts.guestsIn }}
              components={{ large: <Large /> }}
            />
          </Text>
        )}
        <View className={ROW}>
          {counts && (
            <Text className="text-sm text-label">
              {wording.t('door.status.peopleIn', { inside: counts.inside, count: counts.expected })}
            </Text>
          )}
          {backlog && <Part {...backlog} />}
        </View>
        <View className={ROW}>
          <Part {...readiness} />
          {sync && <Part {...sync} />}
        </View>
      </View>
      <View aria-hidden className="h-1 bg-petal">
        <View className="h-1 bg-brand" style={{ width: `${100 * share}%` }} />
      </View>
    </View>
  );
};
