import { fullDate } from './dates';

/** A day in the Calendar if that has been opened, and otherwise in Today's week. */
export const dayCell = (app, date, status) =>
  app.page
    .getByLabel(`${fullDate(date)}, ${status}`)
    .filter({ visible: true })
    .last();
