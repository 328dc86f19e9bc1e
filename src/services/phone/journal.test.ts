import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { journalDevice } from './journal';
import { discardTemporary } from './photoFiles';

const mockSheet = jest.fn(async () => ({
  renderIntoAsync: async () => ({ saveToTemporaryFileAsync: async () => '/flat.jpg' }),
}));

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-permissions', () => ({ PERMISSIONS: { ANDROID: {} } }));
jest.mock('react-native-vision-camera', () => {
  throw new Error('The camera stack has started');
});
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: async () => ({}), createBlankImageAsync: mockSheet },
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('./photoFiles', () => ({ discardTemporary: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { loadAsync: async (uri, size) => ({ uri, ...size }), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => {
  const size = { width: 1600, height: 1200 };
  const saveAsync = async ({ format }) => ({
    ...size,
    uri: `file:///saved.${format}`,
    base64: format,
  });
  const context = {
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    resize: () => context,
    release() {},
  };
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: jest.fn(() => context) },
  };
});

beforeEach(() => jest.clearAllMocks());

test('the camera stack starts only when the viewfinder is shown', () => {
  expect(() => journalDevice.Viewfinder({})).toThrow('The camera stack has started');
});

test('Android hands the encoder a scaled copy, never the file, and leaves none in the cache', async () => {
  expect(await journalDevice.pictures.reencode('file:///huge.jpg')).toBe('jpeg');
  expect(ImageManipulator.manipulate.mock.calls).toEqual([
    [{ uri: 'file:///huge.jpg', maxWidth: 1600, maxHeight: 1600 }],
  ]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(mockSheet).not.toHaveBeenCalled();
});

test('a PNG is laid on white, and every file on the way is removed', async () => {
  await journalDevice.pictures.reencode('file:///clear.png');
  expect(mockSheet).toHaveBeenCalledWith(1600, 1200, true, { r: 1, g: 1, b: 1, a: 1 });
  expect(discardTemporary.mock.calls.flat()).toEqual(
    ['clear.png', 'saved.png', 'flat.jpg', 'saved.jpeg'].map(name => `file:///${name}`),
  );
});
