import { rawTimeZones } from '@vvo/tzdb';
import { zoneCity } from '../../libs/domain/travel';
import { LANGUAGES } from '../../libs/localization/languages';
import { countries } from '../../src/services/cities/cities.generated.json';

interface ZoneNames {
  exemplarCity?: string;
}

// A phone may report a zone under its former name, which is also how CLDR lists it.
const ZONES = [...rawTimeZones.map(zone => zone.name), ...Intl.supportedValuesOf('timeZone')];
const COUNTRIES = [...Object.keys(countries), ...rawTimeZones.map(zone => zone.countryCode)];

function cityOf(timeZone: string, language: string) {
  const { main } = require(`cldr-dates-full/main/${language}/timeZoneNames.json`);
  const path = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone.split('/');
  const names: ZoneNames | undefined = path.reduce(
    (area, part) => area?.[part],
    main[language].dates.timeZoneNames.zone,
  );
  return names?.exemplarCity ?? zoneCity(timeZone);
}

function listOf(ids: string[], nameOf: (id: string) => string | undefined) {
  const names = Object.fromEntries([...ids].sort().map(id => [id, nameOf(id)]));
  return `${JSON.stringify(names, null, 2)}\n`;
}

/** Each catalogue's names for countries and time zones, from Unicode CLDR, by path. */
export const placeFiles = () =>
  Object.fromEntries(
    Object.entries(LANGUAGES).flatMap(([language, { locale }]) => {
      const regions = new Intl.DisplayNames(locale, { type: 'region' });
      return [
        [
          `libs/localization/${language}/countries.json`,
          listOf(COUNTRIES, code => regions.of(code)),
        ],
        [`libs/localization/${language}/zones.json`, listOf(ZONES, zone => cityOf(zone, language))],
      ];
    }),
  );
