import { PHOTO_MAX_BYTES, PHOTO_MAX_SIDE } from '../../../libs/domain/journal/photo';
import { refused } from '../../../libs/ports/errors';

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const START_OF_SCAN = 0xffda;
const COMMENT = 0xfffe;
const APP1 = 0xffe1;
const APP15 = 0xffef;
/** Baseline, extended and progressive. */
const FRAME_HEADERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_BYTES = 9;
/** Before the picture itself. An encoder writes about ten. */
const MAX_SEGMENTS = 100;

function isMetadata(marker: number, segment: Buffer) {
  const isColourProfile = segment.toString('latin1', 4, 15) === 'ICC_PROFILE';
  return marker === COMMENT || (marker >= APP1 && marker <= APP15 && !isColourProfile);
}

/**
 * Refuses anything but a JPEG within the limits, and drops its metadata. The app has already
 * re-encoded it, but a phone's own encoder may add a block of its own.
 */
export function sanitizeJpeg(file: Buffer) {
  if (file.length > PHOTO_MAX_BYTES) {
    throw refused('tooLarge');
  }
  if (!file.subarray(0, 2).equals(START_OF_IMAGE)) {
    throw refused('notPicture');
  }
  const kept: Buffer[] = [START_OF_IMAGE];
  let longestSide = 0;
  let rest = file.subarray(2);
  let segments = 0;
  while (segments++ < MAX_SEGMENTS && rest.length >= FRAME_HEADER_BYTES && rest[0] === 0xff) {
    const marker = rest.readUInt16BE(0);
    const segment = rest.subarray(0, 2 + rest.readUInt16BE(2));
    if (FRAME_HEADERS.includes(marker)) {
      longestSide = Math.max(rest.readUInt16BE(5), rest.readUInt16BE(7));
    }
    if (longestSide > PHOTO_MAX_SIDE) {
      throw refused('tooLarge');
    }
    if (marker === START_OF_SCAN && longestSide > 0) {
      return Buffer.concat([...kept, rest]);
    }
    if (!isMetadata(marker, segment)) {
      kept.push(segment);
    }
    rest = rest.subarray(segment.length);
  }
  throw refused('notPicture');
}
