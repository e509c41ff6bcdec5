import { useController } from 'react-hook-form';
import { formatLocal } from '@karibu/rules/local-time.js';
import { Notice } from '@/components/ui/Notice';
import { Picker } from '@/components/ui/Picker';
import { useNow } from '@/hooks/ui/useNow';
import { COUNTRY_OPTIONS, placeIn, zoneName, zonesOf } from '@/lib/events/countries';

/** The celebration's country, which sets its clocks and currency. `event` is the one being edited, if any. */
export const PlaceFields = ({ form: { control, setValue }, event }) => {
  const { field: country } = useController({ control, name: 'country' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: timeZone, fieldState } = useController({ control, name: 'timeZone' });
  const now = useNow();
  const zones = zonesOf(country.value);
  const hasChoice = zones.length > 1;
  const clock = timeZone.value && `Times are as in ${zoneName(timeZone.value)}. `;

  const chooseCountry = (code) => {
    if (code === country.value) return;
    for (const [name, value] of Object.entries(placeIn(code)))
      setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
  };

  return (
    <>
      <Picker
        label="Country of the celebration"
        options={COUNTRY_OPTIONS}
        value={country.value}
        onChange={chooseCountry}
        error={!hasChoice && fieldState.error?.message}
        hint={`${clock}Amounts are in ${currency.value}.`}
      />
      {hasChoice && (
        <Picker
          label="Time zone"
          placeholder="Choose the nearest city"
          options={zones.map((zone) => ({
            value: zone,
            label: zoneName(zone),
            detail: `${formatLocal(now, zone, 'HH:mm')} now`,
          }))}
          value={timeZone.value}
          onChange={timeZone.onChange}
          error={fieldState.error && (timeZone.value ? fieldState.error.message : 'Choose the time zone of the venue.')}
        />
      )}
      {event && timeZone.value !== event.timeZone && (
        <Notice tone="warn">Days that have a time will show it on the new clock. Check each one after saving.</Notice>
      )}
      {event && currency.value !== event.currency && (
        <Notice tone="warn">
          Totals will count {currency.value} only. Contributions in {event.currency} stay on the list.
        </Notice>
      )}
    </>
  );
};
