import { NO_OFFSETS } from './calculation';
import { offsetsInUse } from './formerOffsets';
import { settingsFrom } from './settings';

const AMMAN = { country: 'JO', lat: 31.95, lon: 35.91, timeZone: 'Asia/Amman' };
const BAKU = { country: 'AZ', lat: 40.41, lon: 49.87, timeZone: 'Asia/Baku' };
const KUALA_LUMPUR = { country: 'MY', lat: 3.14, lon: 101.69, timeZone: 'Asia/Kuala_Lumpur' };
const LONDON = { country: 'GB', lat: 51.5, lon: -0.13, timeZone: 'Europe/London' };
const BEIRUT = { country: 'LB', lat: 33.89, lon: 35.5, timeZone: 'Asia/Beirut' };
const DHAKA = { country: 'BD', lat: 23.71, lon: 90.41, timeZone: 'Asia/Dhaka' };
const GLASGOW = { country: 'GB', lat: 55.87, lon: -4.26, timeZone: 'Europe/London' };
const SARAJEVO = { country: 'BA', lat: 43.85, lon: 18.36, timeZone: 'Europe/Sarajevo' };
const SOFIA = { country: 'BG', lat: 42.7, lon: 23.32, timeZone: 'Europe/Sofia' };

// Amman's Maghrib was corrected by 7 minutes, and Beirut's by 4.
test.each([
  ['matched the national timetable', AMMAN, { offsets: { maghrib: 6 } }, {}],
  ['went beyond a town’s margin', GLASGOW, { offsets: { maghrib: 10 } }, { maghrib: 6 }],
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
  ['matched Sarajevo’s timetable', SARAJEVO, { offsets: { maghrib: 5, isha: -6 } }, {}],
  ['went beyond the country’s margin', BEIRUT, { offsets: { maghrib: 10 } }, { maghrib: 6 }],
  ['matched the country’s margin', DHAKA, { offsets: { asr: 2, maghrib: 3 } }, { asr: 2 }],
  [
    'stands in for the margin under a chosen method',
    BEIRUT,
    { method: 'Egypt', offsets: { maghrib: 4 } },
    { maghrib: 4 },
  ],
  ['matched Sofia’s timetable', SOFIA, { offsets: { maghrib: 7 } }, {}],
  [
    'belongs to a chosen method that became the default',
    SOFIA,
    { method: 'Turkey', offsets: { maghrib: 2 } },
    { maghrib: 2 },
  ],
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
