import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDoor, useDoorDay } from '@/hooks/door/useDoor';
import { useWording } from '@/hooks/door/useWording';
import { TRANSLATORS } from '@/lib/language/translators';
import { printPage } from '@/lib/scanner/print';
import { printableList } from '@/lib/door-hosts/printable-list';
import { doorTime } from '@/lib/scanner/wording';
import { usePreferences } from '@/lib/shell/preferences';

function noteOn({ phase, counts, syncedAt }, wording) {
  const { t } = wording;
  if (phase === 'loading') return t('door.status.gettingList');
  if (phase !== 'ready') return t('doorHosts.print.noList');
  return counts.guests === 0
    ? t('doorHosts.print.noGuests')
    : t('doorHosts.print.savedAt', { time: doorTime(syncedAt, wording) });
}

/** Prints the door's own saved list, for when every battery is flat. It never waits for the server. */
export const PrintListButton = ({ event, day }) => {
  const { t } = useTranslation();
  const door = useDoor();
  const saved = useDoorDay(day.id, false);
  const wording = useWording(saved.timeZone);
  useEffect(() => void door.prepare(day.id), [door, day.id]);

  // It is for volunteers, so with no choice made it is in the event's language.
  const language = usePreferences(({ chosenLanguage }) => chosenLanguage) ?? event.language;
  const print = useMutation({
    mutationFn: () => printPage(printableList(event.title, saved, TRANSLATORS[language])),
  });
  return (
    <View className="gap-1">
      {print.isError && <Notice tone="bad">{t('doorHosts.print.failed', { cause: print.error.message })}</Notice>}
      <Button
        label={t('doorHosts.print.print')}
        icon="print-outline"
        variant="secondary"
        disabled={!saved.counts?.guests}
        onPress={print.mutate}
      />
      <Text className="text-center text-xs text-label">{noteOn(saved, wording)}</Text>
    </View>
  );
};
