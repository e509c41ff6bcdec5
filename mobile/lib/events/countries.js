import { getCountry, getTimezone } from 'countries-and-timezones';
import { countries } from 'countries-list';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { isTimeZone } from '@karibu/rules/local-time.js';
import { platformNames } from './platform-names';

export const HOME_COUNTRY = 'TZ';

// Where most hosts are, so these need no search.
const LISTED_FIRST = ['TZ', 'KE', 'UG', 'RW'];
const alphabet = new Intl.Collator('en');
const rank = (code) => (LISTED_FIRST.includes(code) ? LISTED_FIRST.indexOf(code) : LISTED_FIRST.length);

/** Picker options for each country whose phone numbers can be read and whose clocks are known. */
export function countryOptions(language) {
  const nameOf = platformNames('region', language);
  return getCountries()
    .filter((code) => countries[code] && getCountry(code))
    .map((code) => ({
      value: code,
      label: nameOf(code) ?? countries[code].name,
      detail: `+${getCountryCallingCode(code)}`,
    }))
    .sort((a, b) => rank(a.value) - rank(b.value) || alphabet.compare(a.label, b.label));
}

/** `Africa/Dar_es_Salaam` → "Dar es Salaam". */
export const zoneName = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

/** The time zones of a country. One that it shares goes by its own city's name: Dar es Salaam, not Nairobi. */
export function zonesOf(country) {
  const aliases = getCountry(country, { deprecated: true }).timezones.map((name) => getTimezone(name));
  const localName = (zone) =>
    getTimezone(zone).countries[0] === country
      ? zone
      : aliases.find(({ aliasOf, countries: [home] }) => aliasOf === zone && home === country)?.name;
  const { timezones } = getCountry(country);
  // An old phone may not know the newest zones.
  const local = timezones.map(localName).filter((zone) => zone && isTimeZone(zone));
  return local.length > 0 ? local : timezones;
}

/** What follows from an event's country. Where it has several zones, the host must choose one. */
export function countryDefaults(country) {
  const zones = zonesOf(country);
  return { country, currency: countries[country].currency[0], timeZone: zones.length === 1 ? zones[0] : '' };
}
