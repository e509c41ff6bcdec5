import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { dayName } from '@karibu/rules/spoken-time.js';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useCopyGuests } from '@/hooks/guests/useCopyGuests';
import { explain } from '@/lib/language/explain';
import { languageOf } from '@/lib/words';

const MOST_NAMED = 20;

const nameOf = (day, t) => dayName(day, languageOf(t));
const leftOutOf = ({ taken, refused }) => [...taken, ...refused];

function summaryOf(outcome, day, t) {
  const [{ added, repeats }, leftOut] = [outcome, leftOutOf(outcome).length];
  return [
    t('guests.copy.added', { count: added, day: nameOf(day, t) }),
    repeats > 0 && t('guests.copy.repeats', { count: repeats }),
    leftOut > 0 && t('guests.copy.leftOut', { count: leftOut }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Who was not copied, and why. Those whose number another has on that day can go with no phone. */
const LeftOut = ({ outcome, day, onCopied }) => {
  const { t } = useTranslation();
  const leftOut = leftOutOf(outcome);
  const [withNoPhone] = useState(() => outcome.taken.map(({ guest }) => ({ ...guest, phone: null })));
  return (
    <>
      <Notice tone="warn">{summaryOf(outcome, day, t)}</Notice>
      {leftOut.slice(0, MOST_NAMED).map(({ guest: { id, name }, ...rejection }) => (
        <Text key={id} className="text-sm text-ink">
          {rejection.holder
            ? t('guests.copy.taken', { name, holder: rejection.holder.name })
            : t('guests.copy.refused', { name, reason: rejection.message })}
        </Text>
      ))}
      {leftOut.length > MOST_NAMED && (
        <Text className="text-sm text-label">{t('guests.andMore', { count: leftOut.length - MOST_NAMED })}</Text>
      )}
      {withNoPhone.length > 0 && (
        <CopyButton
          label={t('guests.copy.withNoPhone', { count: withNoPhone.length })}
          variant="secondary"
          guests={withNoPhone}
          {...{ day, onCopied }}
        />
      )}
    </>
  );
};

/** Copies `guests`, and says what became of them: here, or in a toast if the sheet has been closed meanwhile. */
const CopyButton = ({ guests, day, onCopied, onLeftOut, ...button }) => {
  const { t } = useTranslation();
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  const copy = useCopyGuests(day.id, guests, {
    onSuccess(outcome) {
      const isWhole = leftOutOf(outcome).length === 0;
      if (!isWhole && isShown.current && onLeftOut) return onLeftOut(outcome);
      toast(summaryOf(outcome, day, t), isWhole ? 'good' : 'warn');
      if (isShown.current) onCopied();
    },
    onError: () => isShown.current || toast(t('guests.copy.unfinished', { day: nameOf(day, t) }), 'bad'),
  });
  return (
    <>
      {copy.soFar.added > 0 && (
        <Notice>{t('guests.copy.soFar', { count: copy.soFar.added, of: guests.length })}</Notice>
      )}
      {copy.error && <Notice tone="bad">{explain(copy.error, t)}</Notice>}
      <Button {...button} busy={copy.isPending} onPress={copy.mutate} />
    </>
  );
};

/** Puts `guests` on the list of one of the other `days` too. */
export const CopyToDay = ({ guests, days, onCopied }) => {
  const { t } = useTranslation();
  const [dayId, setDayId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const day = days.find(({ id }) => id === dayId) ?? days.find(({ type }) => type === 'wedding') ?? days[0];
  if (!day) return <Notice tone="warn">{t('guests.copy.noOtherDay')}</Notice>;
  if (outcome) {
    return (
      <>
        <LeftOut {...{ outcome, day, onCopied }} />
        <Button label={t('common.done')} onPress={onCopied} />
      </>
    );
  }
  return (
    <>
      <Text className="text-base text-label">{t('guests.copy.message', { count: guests.length })}</Text>
      <ChoiceChips
        label={t('guests.copy.day')}
        options={days.map((other) => ({ value: other.id, label: nameOf(other, t) }))}
        value={day.id}
        onChange={setDayId}
      />
      <CopyButton
        key={day.id}
        label={t('guests.copy.to', { day: nameOf(day, t) })}
        onLeftOut={setOutcome}
        {...{ guests, day, onCopied }}
      />
    </>
  );
};
