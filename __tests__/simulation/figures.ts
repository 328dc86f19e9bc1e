/** In the long run, some stories go on until the free limit is reached. */
export const daysOf = seed => (seed % 8 === 0 ? 200 : 60);

/** Adds up what happened in several stories, in alphabetical order. */
export function sumOf(stories) {
  const names = [...new Set(stories.flatMap(Object.keys))].sort();
  return Object.fromEntries(
    names.map(name => [name, stories.reduce((sum, figures) => sum + (figures[name] ?? 0), 0)]),
  );
}
