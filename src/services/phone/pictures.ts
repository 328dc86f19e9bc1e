import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { keptSize, PHOTO_MAX_BASE64 } from '../../../libs/domain/journal/photo';
import { refused } from '../../../libs/ports/errors';
import type { Pictures } from '../../../libs/ports/journal';

const QUALITIES = [0.85, 0.7, 0.5, 0.3];
const JPEG_NAME = /\.jpe?g$/i;

/** The steps that each platform takes its own way. */
export interface PictureSteps {
  /** What the encoder should open: the file itself, or a copy decoded at a smaller size. */
  decode(uri: string): Promise<Parameters<typeof ImageManipulator.manipulate>[0]>;
  /** Gives the address of the picture laid on white. A JPEG has no transparency. */
  layOnWhite(image: ImageRef): Promise<string>;
  /** Removes a temporary file. */
  discard(uri: string): void;
}

/** These libraries also work in a browser. */
export function createPictures({ decode, layOnWhite, discard }: PictureSteps): Pictures {
  // The size is read after decoding, by when the library has turned the picture upright.
  async function uprightAndFitted(uri: string) {
    const context = ImageManipulator.manipulate(await decode(uri));
    try {
      const decoded = await context.renderAsync();
      const size = keptSize(decoded);
      decoded.release();
      return await context.resize(size).renderAsync();
    } finally {
      context.release();
    }
  }

  const open = (uri: string) => uprightAndFitted(uri).finally(() => discard(uri));

  async function openOpaque(uri: string) {
    const image = await open(uri);
    return JPEG_NAME.test(uri)
      ? image
      : open(await layOnWhite(image).finally(() => image.release()));
  }

  async function smallEnoughJpeg(image: ImageRef) {
    for (const compress of QUALITIES) {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      discard(saved.uri);
      if (saved.base64 && saved.base64.length <= PHOTO_MAX_BASE64) {
        return saved.base64;
      }
    }
    throw refused('notPicture');
  }

  return {
    // The system's own picker runs outside the app, so it needs no permission.
    async pickFromLibrary() {
      const picked = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: 1,
        // Or the picker would first turn a HEIC into a JPEG, at full size.
        assetRepresentationMode: 'current',
      });
      const uri = picked.assets?.[0]?.uri;
      if (!uri) {
        throw refused(picked.didCancel ? 'canceled' : 'notPicture', picked.errorMessage);
      }
      return uri;
    },

    async reencode(uri) {
      const image = await openOpaque(uri).catch(error => {
        throw refused('notPicture', error);
      });
      return smallEnoughJpeg(image).finally(() => image.release());
    },

    async clearCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
