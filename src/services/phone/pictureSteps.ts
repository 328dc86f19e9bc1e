import { Image } from 'expo-image';
import { SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type * as NitroImage from 'react-native-nitro-image';
import { PHOTO_MAX_SIDE } from '../../../libs/domain/journal/photo';
import { discardTemporary } from './photoFiles';
import type { PictureSteps } from './pictures';

const WHITE = { r: 1, g: 1, b: 1, a: 1 };
const KEPT_SIZE = { maxWidth: PHOTO_MAX_SIDE, maxHeight: PHOTO_MAX_SIDE };

export const pictureSteps: PictureSteps = {
  discard: discardTemporary,

  // On Android the encoder decodes a file whole, which at 200 megapixels is 800 MB. This loader
  // scales as it decodes, but leaves a copy in its disk cache.
  decode: async uri =>
    Platform.OS === 'android'
      ? Image.loadAsync(uri, KEPT_SIZE).finally(() => Image.clearDiskCache())
      : uri,

  async layOnWhite(image) {
    const { Images }: typeof NitroImage = require('react-native-nitro-image');
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.PNG });
    const picture = await Images.loadFromFileAsync(uri).finally(() => discardTemporary(uri));
    // Without alpha, Android would give a sheet of only 16 bits a pixel.
    const sheet = await Images.createBlankImageAsync(width, height, true, WHITE);
    const flat = await sheet.renderIntoAsync(picture, 0, 0, width, height);
    return `file://${await flat.saveToTemporaryFileAsync('jpg', 100)}`;
  },
};
