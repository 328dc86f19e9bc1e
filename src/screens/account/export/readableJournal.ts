import type { TFunction } from 'i18next';
import type { Archive } from '../../../../libs/domain/account/archive';
import { localDateAt, type LocalDate } from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';

// Without it, some viewers guess another encoding and garble every script but Latin.
const UTF8_MARK = '\ufeff';

/** Plain text, a day at a time. Each reflection has paragraphs to itself, so it keeps its own direction. */
export function readableJournal(
  { member, exportedAt, logs, reflections, drafts }: Archive,
  t: TFunction,
) {
  const days = new Map<LocalDate, string[]>();
  const add = (date: LocalDate, ...paragraphs: string[]) =>
    days.set(date, [...(days.get(date) ?? []), ...paragraphs]);
  logs.forEach(({ date, kind }) => add(date, t(`settings.export.${kind}`)));
  reflections.forEach(({ date, text, hasPhoto }) =>
    add(date, text, ...(hasPhoto ? [t('settings.export.photo')] : [])),
  );
  drafts.forEach(({ date, text }) => add(date, t('settings.export.draft'), text));

  const savedOn = formatDate(localDateAt(Date.parse(exportedAt), member.timeZone), 'dayMonthYear');
  const entries = [...days.keys()].sort().flatMap(date => {
    const heading = formatDate(date, 'fullHeading');
    return [`\n${heading}\n${'-'.repeat(heading.length)}`, ...(days.get(date) ?? [])];
  });
  const paragraphs = [
    t('settings.export.fileTitle', { name: member.displayName }),
    t('settings.export.fileSaved', { date: savedOn }),
    ...(entries.length > 0 ? entries : [t('settings.export.fileEmpty')]),
  ];
  return `${UTF8_MARK}${paragraphs.join('\n\n')}\n`;
}
