/** Adds up what happened in several stories, in alphabetical order. */
export function sumOf(stories) {
  const names = [...new Set(stories.flatMap(Object.keys))].sort();
  return Object.fromEntries(
    names.map(name => [name, stories.reduce((sum, figures) => sum + (figures[name] ?? 0), 0)]),
  );
}
