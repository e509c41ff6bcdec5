import { eventSchema } from '@karibu/rules/schemas.js';
import { countryOptions, countryDefaults, zonesOf } from './countries';

test('a country with one zone settles it, under its own city’s name', () => {
  expect(countryDefaults('TZ')).toEqual({ country: 'TZ', currency: 'TZS', timeZone: 'Africa/Dar_es_Salaam' });
  expect(countryDefaults('KE')).toEqual({ country: 'KE', currency: 'KES', timeZone: 'Africa/Nairobi' });
});

test('a country with several zones leaves the choice to the host', () => {
  expect(countryDefaults('CD').timeZone).toBe('');
  expect(zonesOf('CD')).toEqual(['Africa/Kinshasa', 'Africa/Lubumbashi']);
});

test('whatever can be chosen makes an event that the server accepts', () => {
  const places = countryOptions('en').flatMap(({ value }) =>
    zonesOf(value).map((timeZone) => ({ ...countryDefaults(value), timeZone })),
  );
  expect(places.length).toBeGreaterThan(countryOptions('en').length);
  expect(places.filter((place) => !eventSchema.safeParse({ title: 'A', hostNames: 'B', ...place }).success)).toEqual(
    [],
  );
});

test('countries are named in Kiswahili where the platform can, and otherwise in English', () => {
  const germany = () => countryOptions('sw').find(({ value }) => value === 'DE').label;
  expect(germany()).toBe('Ujerumani');
  const { DisplayNames } = Intl;
  Intl.DisplayNames = undefined;
  const withoutNames = germany();
  Intl.DisplayNames = DisplayNames;
  expect(withoutNames).toBe('Germany');
});
