import { weekdayOf, type LocalDate } from '../localDate';

/** The rosary's mysteries for a date, as Rosarium Virginis Mariae (38) shares out the week. */
export function mysteriesOn(date: LocalDate) {
  switch (weekdayOf(date)) {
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
