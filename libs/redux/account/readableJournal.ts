import { t } from 'i18next';
import type { Archive } from '../../domain/account/archive';
import { localDateAt, type LocalDate } from '../../domain/localDate';
import { requestsIn } from '../../domain/requests/archive';
import { formatDate } from '../../localization/formats';

// Without it, some viewers guess another encoding and garble every script but Latin.
const UTF8_MARK = '\ufeff';

function photoNotes({ hasPhoto, photo }: Archive['drafts'][number]) {
  const place = photo
    ? t('settings.export.photoAt', { path: photo })
    : t('settings.export.photoMissing');
  return hasPhoto ? [t('settings.export.photo'), place] : [];
}

/** Plain text, a day at a time. Each reflection has paragraphs to itself, so it keeps its own direction. */
export function readableJournal(archive: Archive) {
  const { member, exportedAt, logs, reflections, drafts } = archive;
  const dateOf = (instant: string) => localDateAt(Date.parse(instant), member.timeZone);
  const days = new Map<LocalDate, string[]>();
  const add = (date: LocalDate, ...paragraphs: string[]) =>
    days.set(date, [...(days.get(date) ?? []), ...paragraphs]);
  logs.forEach(({ date, kind }) => add(date, t(`settings.export.${kind}`)));
  reflections.forEach(entry => add(entry.date, entry.text, ...photoNotes(entry)));
  drafts.forEach(entry =>
    add(entry.date, t('settings.export.draft'), entry.text, ...photoNotes(entry)),
  );
  requestsIn(archive).forEach(({ createdAt, text, answered, note }) =>
    add(
      dateOf(createdAt),
      t(`requests.export.${answered ? 'answered' : 'open'}`),
      text,
      ...(note ? [note] : []),
    ),
  );

  const savedOn = formatDate(dateOf(exportedAt), 'dayMonthYear');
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
