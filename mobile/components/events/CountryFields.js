import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Picker } from '@/components/ui/Picker';
import { useNow } from '@/hooks/ui/useNow';
import { countryDefaults, zoneName, zonesOf } from '@/lib/events/countries';
import { timeInWords } from '@/lib/words';
import { CountryPicker } from './CountryPicker';

/** The celebration's country, which sets its clocks and currency. `event` is the one being edited, if any. */
export const CountryFields = ({ form: { control, setValue }, event }) => {
  const { t } = useTranslation();
  const { field: country } = useController({ control, name: 'country' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: timeZone, fieldState } = useController({ control, name: 'timeZone' });
  const now = useNow();
  const zones = zonesOf(country.value);
  const hasChoice = zones.length > 1;

  const chooseCountry = (code) => {
    if (code === country.value) return;
    for (const [name, value] of Object.entries(countryDefaults(code)))
      setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
  };

  return (
    <>
      <CountryPicker
        label={t('eventForm.country.label')}
        value={country.value}
        onChange={chooseCountry}
        error={!hasChoice && fieldState.error?.message}
        hint={t(timeZone.value ? 'eventForm.country.clockAndCurrency' : 'eventForm.country.currency', {
          city: zoneName(timeZone.value),
          currency: currency.value,
        })}
      />
      {hasChoice && (
        <Picker
          label={t('eventForm.country.zone')}
          placeholder={t('eventForm.country.nearestCity')}
          options={zones.map((zone) => ({
            value: zone,
            label: zoneName(zone),
            detail: t('eventForm.country.now', { time: timeInWords(now, zone, t) }),
          }))}
          value={timeZone.value}
          onChange={timeZone.onChange}
          error={fieldState.error && (timeZone.value ? fieldState.error.message : 'eventForm.country.noZone')}
        />
      )}
      {event && timeZone.value !== event.timeZone && <Notice tone="warn">{t('eventForm.country.newClock')}</Notice>}
      {event && currency.value !== event.currency && (
        <Notice tone="warn">
          {t('eventForm.country.newCurrency', { currency: currency.value, before: event.currency })}
        </Notice>
      )}
    </>
  );
};
