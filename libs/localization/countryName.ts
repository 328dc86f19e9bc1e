import i18next from 'i18next';
import './index';

/** A country's name from its ISO 3166 code, or an empty string with none. Hermes has no Intl.DisplayNames. */
export function countryName(code: string | null): string {
  return code ? i18next.t(`countries.${code}`, { defaultValue: code }) : '';
}
