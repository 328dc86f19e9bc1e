import { strFromU8, unzipSync } from 'fflate';

export function openExport(zip) {
  const { 'daywick.json': json, 'journal.txt': journal, ...photos } = unzipSync(zip);
  return {
    json: JSON.parse(strFromU8(json)),
    journal: strFromU8(journal),
    photos: Object.fromEntries(
      Object.entries(photos).map(([path, bytes]) => [path, Buffer.from(bytes)]),
    ),
  };
}
