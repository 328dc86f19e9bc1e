// Expected dates come from Intl, so that a fault in the app's own formatting fails a test.
const part = (date, options) =>
  new Date(date).toLocaleDateString('en', { ...options, timeZone: 'UTC' });

export const weekdayName = date => part(date, { weekday: 'long' });

/** "Friday 8 January 2027" */
export const fullDate = date =>
  [{ weekday: 'long' }, { day: 'numeric' }, { month: 'long' }, { year: 'numeric' }]
    .map(options => part(date, options))
    .join(' ');
