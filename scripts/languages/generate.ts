import { writeFileSync } from 'node:fs';
import { nativeFiles } from './native';

for (const [path, text] of Object.entries(nativeFiles())) {
  writeFileSync(path, text);
  console.log(path);
}
