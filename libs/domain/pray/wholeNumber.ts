import * as v from 'valibot';

// Arabic and Persian keypads type digits of their own. Each set starts at a multiple of 16.
const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,.٬\s]\d{3})+)$/;

/** A whole number as people type it, with or without a mark between thousands. Otherwise NaN. */
export function readWholeNumber(typed: string) {
  const text = typed.trim().replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16));
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

export const wholeNumberUpTo = (max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(max));
