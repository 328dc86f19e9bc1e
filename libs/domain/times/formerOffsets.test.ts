import { NO_OFFSETS } from './calculation';
import { offsetsInUse } from './formerOffsets';
import { settingsFrom } from './settings';

const AMMAN = { country: 'JO', lat: 31.95, lon: 35.91, timeZone: 'Asia/Amman' };
const BAKU = { country: 'AZ', lat: 40.41, lon: 49.87, timeZone: 'Asia/Baku' };
const KUALA_LUMPUR = { country: 'MY', lat: 3.14, lon: 101.69, timeZone: 'Asia/Kuala_Lumpur' };
const LONDON = { country: 'GB', lat: 51.5, lon: -0.13, timeZone: 'Europe/London' };

// Amman's Maghrib was corrected by 7 minutes.
test.each([
  ['matched the national timetable', AMMAN, { offsets: { maghrib: 6 } }, {}],
  ['went part of the way', AMMAN, { offsets: { maghrib: 2 } }, {}],
  ['went further', AMMAN, { offsets: { maghrib: 17 } }, { maghrib: 10 }],
  ['made up for another angle', KUALA_LUMPUR, { offsets: { fajr: 9 } }, {}],
  ['made up for the other Asr', BAKU, { offsets: { asr: 38 } }, {}],
  [
    'did so under a chosen method',
    BAKU,
    { method: 'Tehran', offsets: { asr: 38, isha: 3 } },
    { isha: 3 },
  ],
  [
    'was made before choosing the national method',
    AMMAN,
    { method: 'Jordan', offsets: { maghrib: 6 } },
    {},
  ],
  ['belongs to a chosen method', AMMAN, { method: 'MWL', offsets: { maghrib: 6 } }, { maghrib: 6 }],
  ['is in a country with no correction', LONDON, { offsets: { maghrib: 6 } }, { maghrib: 6 }],
  [
    'was made since',
    AMMAN,
    { offsets: { maghrib: 6 }, confirmedOffsets: { maghrib: 6 } },
    { maghrib: 6 },
  ],
  [
    'an older phone has changed since',
    AMMAN,
    { offsets: { maghrib: 6 }, confirmedOffsets: { maghrib: 1 } },
    {},
  ],
])('an offset that %s', (_what, place, chosen, left) => {
  expect(offsetsInUse(settingsFrom(chosen), place)).toEqual({ ...NO_OFFSETS, ...left });
});
