import { eventSchema } from '@karibu/rules/schemas.js';
import { COUNTRY_OPTIONS, placeIn, zonesOf } from './countries';

test('a country with one zone settles it, under its own city’s name', () => {
  expect(placeIn('TZ')).toEqual({ country: 'TZ', currency: 'TZS', timeZone: 'Africa/Dar_es_Salaam' });
  expect(placeIn('KE')).toEqual({ country: 'KE', currency: 'KES', timeZone: 'Africa/Nairobi' });
});

test('a country with several zones leaves the choice to the host', () => {
  expect(placeIn('CD').timeZone).toBe('');
  expect(zonesOf('CD')).toEqual(['Africa/Kinshasa', 'Africa/Lubumbashi']);
});

test('whatever can be chosen makes an event that the server accepts', () => {
  const places = COUNTRY_OPTIONS.flatMap(({ value }) =>
    zonesOf(value).map((timeZone) => ({ ...placeIn(value), timeZone })),
  );
  expect(places.length).toBeGreaterThan(COUNTRY_OPTIONS.length);
  expect(places.filter((place) => !eventSchema.safeParse({ title: 'A', hostNames: 'B', ...place }).success)).toEqual(
    [],
  );
});
