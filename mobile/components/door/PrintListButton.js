import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDoor, useDoorDay } from '@/hooks/door/useDoor';
import { usePlace } from '@/hooks/door/usePlace';
import { TRANSLATORS } from '@/lib/language/translators';
import { printPage } from '@/lib/scanner/print';
import { printableList } from '@/lib/scanner/printable-list';
import { doorTime } from '@/lib/scanner/wording';
import { usePreferences } from '@/lib/shell/preferences';

function noteOn({ phase, counts, syncedAt }, place) {
  const { t } = place;
  if (phase === 'loading') return t('door.status.gettingList');
  if (phase !== 'ready') return t('door.print.noList');
  return counts.guests === 0 ? t('door.print.noGuests') : t('door.print.savedAt', { time: doorTime(syncedAt, place) });
}

/** Prints the door's own saved list, for when every battery is flat. It never waits for the server. */
export const PrintListButton = ({ event, day }) => {
  const { t } = useTranslation();
  const door = useDoor();
  const saved = useDoorDay(day.id, false);
  const place = usePlace(saved);
  useEffect(() => void door.prepare(day.id), [door, day.id]);

  // It is for volunteers, so it is in the door's language and not the host's screen's.
  const language = usePreferences(({ chosenLanguage }) => chosenLanguage) ?? event.language;
  const print = useMutation({
    mutationFn: () => printPage(printableList(event.title, saved, TRANSLATORS[language])),
  });
  return (
    <View className="gap-1">
      {print.isError && <Notice tone="bad">{t('door.print.failed', { cause: print.error.message })}</Notice>}
      <Button
        label={t('door.print.print')}
        icon="print-outline"
        variant="secondary"
        disabled={!saved.counts?.guests}
        onPress={print.mutate}
      />
      <Text className="text-center text-xs text-label">{noteOn(saved, place)}</Text>
    </View>
  );
};
