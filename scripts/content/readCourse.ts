import * as v from 'valibot';
import { COURSE_DAYS } from '../../libs/domain/content/course';
import { traditionField } from './fields';
import { refuse } from './files';
import { readPage, titleFields } from './frontMatter';
import { readBody, sectionsOf, textOf } from './markdown';
import { withRevision, type Wording } from './readGuide';

const DAY_HEADING = /^# /;
const QUESTION = /^\s*\[\s*question\s*:\s*(\S.*?)\s*\]$/i;

const frontMatterSchema = v.object({ tradition: traditionField, ...titleFields });

export function readCourse(file: string, { language, words }: Wording, english?: object) {
  const { id, fields, lines } = readPage(file, frontMatterSchema, english);
  const sections = sectionsOf(lines, DAY_HEADING);
  if (sections.length !== COURSE_DAYS || !DAY_HEADING.test(textOf(lines))) {
    refuse(`${file}: a course is ${COURSE_DAYS} days, each under a # heading, with nothing before the first.`);
  }

  const days = sections.map(({ heading, title, lines: dayLines }, index) => {
    const [question, another] = dayLines.flatMap(line => QUESTION.exec(line.text)?.[1] ?? []);
    const body = readBody(dayLines.filter(line => !QUESTION.test(line.text)), words);
    if (!question || another || !body.bodyMarkdown || !v.is(titleFields.title, title)) {
      refuse(`${heading.at}: a day needs a title of up to 60 characters, text and one [question: …].`);
    }
    return withRevision({
      id: `${id}-day-${index + 1}`,
      language,
      tradition: fields.tradition,
      kind: 'day',
      title,
      summary: '',
      // The first day is the free sample.
      premium: index > 0,
      order: index + 1,
      question,
      ...body,
    });
  });
  return { id, language, ...fields, days };
}
