import type { Tradition } from '../member';

/** The parts of a tradition that keep different days. The first is the default. */
const BRANCHES = {
  christianity: ['western', 'orthodox', 'oldCalendar'],
  judaism: ['diaspora', 'israel'],
  islam: ['sunni', 'shia'],
  buddhism: ['southeastAsian', 'southAsian', 'eastAsian', 'japanese', 'tibetan'],
} as const;

export type Branch = (typeof BRANCHES)[keyof typeof BRANCHES][number];

const USUAL_IN: Partial<Record<Branch, string[]>> = {
  orthodox: ['GR', 'CY', 'RO', 'BG', 'UA'],
  oldCalendar: ['RU', 'BY', 'RS', 'ME', 'MK', 'BA', 'GE', 'MD', 'KZ', 'KG', 'UZ'],
  israel: ['IL'],
  shia: ['IR', 'IQ', 'AZ'],
  southAsian: ['IN', 'NP', 'LK', 'BD'],
  eastAsian: ['CN', 'TW', 'HK', 'MO', 'KR', 'VN'],
  japanese: ['JP'],
  tibetan: ['BT', 'MN'],
};

export function branchesOf(tradition: Tradition): readonly Branch[] {
  const byTradition: Partial<Record<Tradition, readonly Branch[]>> = BRANCHES;
  return byTradition[tradition] ?? [];
}

/** The member's choice, else what is usual in the country. Null for a tradition with one calendar. */
export function branchFor(tradition: Tradition, country: string | null, chosen?: string | null) {
  const branches = branchesOf(tradition);
  return (
    branches.find(branch => branch === chosen) ??
    branches.find(branch => USUAL_IN[branch]?.some(code => code === country)) ??
    branches[0] ??
    null
  );
}
