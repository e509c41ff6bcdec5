import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { ChoiceChips, ChoiceField } from '@/components/ui/Chips';
import { languageOf } from '@/lib/words';

const ROLE_ICONS = { editor: 'create-outline', scanner: 'qr-code-outline' };

const DaysField = ({ control, days }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'dayIds' });
  // A day that a teammate deletes leaves no chip by which its tick could be taken off.
  useEffect(() => {
    const remaining = field.value.filter((ticked) => days.some(({ id }) => id === ticked));
    if (remaining.length < field.value.length) field.onChange(remaining);
  }, [days, field]);
  return (
    <ChoiceChips
      label={t('team.days')}
      multiple
      options={days.map((day) => ({ value: day.id, label: dayName(day, languageOf(t)) }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

/** A member's role, and for a scanner which of `days` are theirs. */
export const RoleFields = ({ control, days }) => {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <ChoiceField
        control={control}
        name="role"
        label={t('team.role')}
        hint={t(`team.can.${role || 'either'}`)}
        options={Object.entries(ROLE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`events.roles.${value}`),
        }))}
      />
      {role === 'scanner' && <DaysField control={control} days={days} />}
    </>
  );
};
