import { writeFileSync } from 'node:fs';
import { nativeFiles } from './native';
import { placeFiles } from './places';

// Places come first, since a new catalogue cannot be read without them.
for (const files of [placeFiles, nativeFiles]) {
  for (const [path, text] of Object.entries(files())) {
    writeFileSync(path, text);
    console.log(path);
  }
}
