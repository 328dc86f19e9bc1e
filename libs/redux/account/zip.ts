import { deflateSync, strToU8, Zip, ZipPassThrough } from 'fflate';

const DEFLATE = 8;
/** A plain zip ends at 4 GiB. This leaves room for the text. */
const MAX_PHOTO_BYTES = 4e9;

/** fflate keeps every entry until the zip ends, and its own deflating one would keep its buffers too. */
class WholeFile extends ZipPassThrough {
  compression = DEFLATE;
  level: 0 | 1 = 0;

  protected process(bytes: Uint8Array) {
    this.ondata(null, deflateSync(bytes, { level: this.level }), true);
  }
}

/** Writes a zip one file at a time, keeping nothing of a file but its name and size. */
export function zipWriter(append: (bytes: Uint8Array) => void) {
  let size = 0;
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    size += bytes.length;
    append(bytes);
  });

  function add(path: string, bytes: Uint8Array, level: WholeFile['level']) {
    const file = Object.assign(new WholeFile(path), { level });
    zip.add(file);
    file.push(bytes, true);
  }

  return {
    addText: (path: string, text: string) => add(path, strToU8(text), 1),
    /** False if the zip is full. A JPEG does not shrink, so it is not compressed. */
    addPhoto(path: string, jpeg: Uint8Array) {
      const fits = size < MAX_PHOTO_BYTES;
      if (fits) {
        add(path, jpeg, 0);
      }
      return fits;
    },
    end: () => zip.end(),
  };
}
