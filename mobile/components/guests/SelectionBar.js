import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useOnline } from '@/hooks/remote/useOnline';
import { sendPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';
import { CopyToDay } from './CopyToDay';

const MOST_NAMED = 3;
const VERBS = { reminder: 'Remind', invite: 'Invite', copy: 'Copy' };

const HiddenTicks = ({ verb, ticked, visible, hidden, onChoose }) => {
  const more = hidden.length - MOST_NAMED;
  const names = hidden.slice(0, MOST_NAMED).map(({ name }) => name);
  return (
    <>
      <Text className="text-base text-label">
        The search or the filter hides {names.join(', ')}
        {more > 0 && ` and ${formatCount(more)} more`}.
      </Text>
      <View className="gap-2.5">
        {visible.length > 0 && (
          <Button label={`${verb} only the ${formatCount(visible.length)} shown`} onPress={() => onChoose(visible)} />
        )}
        <Button
          label={`${verb} all ${formatCount(ticked.length)} selected`}
          variant="secondary"
          onPress={() => onChoose(ticked)}
        />
      </View>
    </>
  );
};

/** Ticks all of the guests `shown`, and acts on the `selection`, which may hold others of the day's `guests` too. */
export const SelectionBar = ({ guests, shown, selection }) => {
  const { day, days } = useWorkspace();
  const online = useOnline();
  const [step, setStep] = useState(null);
  const { ids, mark, keepOnly, stop } = selection;
  const ticks = useMemo(() => {
    const [ticked, visible] = [guests, shown].map((list) => list.filter(({ id }) => ids.has(id)));
    const isVisible = new Set(visible);
    return { ticked, visible, hidden: ticked.filter((guest) => !isVisible.has(guest)) };
  }, [guests, shown, ids]);
  const { ticked, visible, hidden } = ticks;

  function act(action, chosen) {
    keepOnly(chosen);
    setStep(action === 'copy' ? { toCopy: chosen } : null);
    if (action !== 'copy') router.push(sendPath(day, action, { audience: 'selected' }));
  }
  const buttonFor = (action) => ({
    label: VERBS[action],
    className: 'grow',
    disabled: ticked.length === 0 || !online,
    onPress: () => (hidden.length > 0 ? setStep({ action }) : act(action, ticked)),
  });

  return (
    <>
      <View className="-my-1 flex-row items-center gap-3">
        <Checkbox
          className="flex-1"
          label={`All ${formatCount(shown.length)} shown`}
          disabled={shown.length === 0}
          checked={shown.length > 0 && visible.length === shown.length}
          onChange={(checked) => mark(shown, checked)}
        />
        <View aria-live="polite" className="items-end">
          <Text className="text-base font-semibold text-heading">{formatCount(ticked.length)} selected</Text>
          {hidden.length > 0 && (
            <Text className="text-xs font-semibold text-warn">{formatCount(hidden.length)} not shown</Text>
          )}
        </View>
      </View>
      {!online && <Text className="text-sm text-label">Sending needs a connection.</Text>}
      <View className="flex-row gap-2.5">
        {days.length > 1 && <Button {...buttonFor('copy')} aria-label="Copy to another day" variant="secondary" />}
        <Button {...buttonFor('reminder')} variant="secondary" />
        <Button {...buttonFor('invite')} />
      </View>
      <Sheet
        open={Boolean(step)}
        title={
          step?.toCopy
            ? 'Copy to another day'
            : `${countOf(hidden.length, 'selected guest is', 'selected guests are')} not shown`
        }
        onClose={() => setStep(null)}
      >
        {step?.toCopy ? (
          <CopyToDay guests={step.toCopy} days={days.filter(({ id }) => id !== day.id)} onCopied={stop} />
        ) : (
          <HiddenTicks {...ticks} verb={VERBS[step?.action]} onChoose={(chosen) => act(step.action, chosen)} />
        )}
      </Sheet>
    </>
  );
};
