import { currencies } from 'countries-list/currencies';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Picker } from '@/components/ui/Picker';
import { platformNames } from '@/lib/events/platform-names';
import { languageOf } from '@/lib/words';

const OFTEN_GIVEN = ['TZS', 'KES', 'UGX', 'USD', 'EUR', 'GBP'];

function currencyOptions(own, language) {
  const nameOf = platformNames('currency', language);
  return [...new Set([...own, ...OFTEN_GIVEN, ...Object.keys(currencies)])].map((code) => ({
    value: code,
    label: nameOf(code) ?? currencies[code]?.name ?? code,
    detail: code,
  }));
}

export const CurrencyField = ({ control, event }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'currency' });
  const options = useMemo(() => currencyOptions([event.currency, field.value], languageOf(t)), [event, field.value, t]);
  return (
    <Picker
      label={t('contributions.form.currency')}
      hint={field.value !== event.currency && t('contributions.form.notCounted', { currency: event.currency })}
      error={fieldState.error?.message}
      options={options}
      describe={({ value, label }) => `${value} · ${label}`}
      value={field.value}
      onChange={field.onChange}
    />
  );
};
