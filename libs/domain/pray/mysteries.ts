import { ADVENT, LENT } from '../calendars/christian';
import { weekdayOf, type LocalDate } from '../localDate';

function isIn({ on, until }: typeof LENT, date: LocalDate) {
  const year = Number(date.slice(0, 4));
  return on(year).some(first => first <= date) && until(year).some(last => date <= last);
}

/** The rosary's mysteries for a date, as Rosarium Virginis Mariae (38) shares out the week. By custom, Sundays follow the season. */
export function mysteriesOn(date: LocalDate) {
  switch (weekdayOf(date)) {
    case 0:
      return isIn(ADVENT, date) ? 'joyful' : isIn(LENT, date) ? 'sorrowful' : 'glorious';
    case 1:
    case 6:
      return 'joyful';
    case 2:
    case 5:
      return 'sorrowful';
    case 4:
      return 'luminous';
    default:
      return 'glorious';
  }
}
