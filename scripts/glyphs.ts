import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import allGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

// Writes the icon font's code points for the names that the app's source has: npm run generate:glyphs

const quotedWords = new Set(
  ['libs/components', 'src']
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(path => `${folder}/${path}`))
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path => readFileSync(path, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []),
);

const used = Object.entries(allGlyphs).filter(([name]) => quotedWords.has(name));

writeFileSync(
  'libs/components/Icon/glyphs.generated.json',
  `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`,
);
