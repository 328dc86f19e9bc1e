import assert from 'node:assert';
import { readFileSync } from 'node:fs';

const describeIndex = (collection, fields) =>
  `${collection}: ${fields
    .filter(field => field.fieldPath !== '__name__')
    .map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`)
    .join(', ')}`;

/** The composite indexes that a project's queries have needed so far. The emulator notes them, but never insists. */
export async function indexesUsed(projectId) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports
    .filter(({ index }) => index.fields.filter(field => field.fieldPath !== '__name__').length > 1)
    .map(({ index }) =>
      describeIndex(/collectionGroups\/([^/]+)/.exec(index.name)[1], index.fields),
    );
}

export async function expectIndexesDeclared(projectId) {
  const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const declared = indexes.map(index => describeIndex(index.collectionGroup, index.fields));
  const missing = (await indexesUsed(projectId)).filter(index => !declared.includes(index));
  assert(missing.length === 0, `firestore.indexes.json lacks:\n${missing.join('\n')}`);
}
