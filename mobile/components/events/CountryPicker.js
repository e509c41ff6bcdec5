import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '@/components/ui/Picker';
import { countryOptions } from '@/lib/events/countries';
import { languageOf } from '@/lib/words';

/** A `Picker` of countries, named in the screen's language. */
export const CountryPicker = (props) => {
  const language = languageOf(useTranslation().t);
  return <Picker options={useMemo(() => countryOptions(language), [language])} {...props} />;
};
