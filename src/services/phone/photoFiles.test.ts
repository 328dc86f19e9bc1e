import { Paths } from 'expo-file-system';
import { discardTemporary, unsentPhotos } from './photoFiles';

const mockDisk = new Map();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    within = () => [...mockDisk.keys()].filter(uri => uri.startsWith(this.uri));
    get exists() {
      return this.within().length > 0;
    }
    create() {}
    list = () => this.within().map(uri => new Entry(uri));
    write = content => mockDisk.set(this.uri, content);
    base64 = async () => mockDisk.get(this.uri);
    delete = () => this.within().forEach(uri => mockDisk.delete(uri));
  }
  const paths = {
    document: new Entry('file:///app/documents'),
    cache: new Entry('file:///app/cache'),
  };
  return { File: Entry, Directory: Entry, Paths: paths };
});

beforeEach(() => mockDisk.clear());

test('an unsent photo outlasts an emptied cache, a moved container and another account’s deletion', async () => {
  await unsentPhotos.write('ana', 'key', 'AAAA');
  await unsentPhotos.write('ben', 'key', 'BBBB');
  Paths.cache.delete();
  for (const [uri, content] of [...mockDisk]) {
    mockDisk.delete(uri);
    mockDisk.set(uri.replace('/app/', '/moved/'), content);
  }
  Paths.document.uri = 'file:///moved/documents';
  await unsentPhotos.removeAll('ben');

  expect(await unsentPhotos.read('ana', 'key')).toBe('AAAA');
  expect(await unsentPhotos.read('ben', 'key')).toBeNull();
  expect([await unsentPhotos.list('ana'), await unsentPhotos.list('ben')]).toEqual([['key'], []]);
});

test('copies of the original are removed, but never the member’s own file', () => {
  const [own, capture, unreported, unrelated] = [
    'file:///sdcard/DCIM/own.jpg',
    'file:///app/cache/VisionCamera_1.jpg',
    'file:///app/cache/rn_image_picker_lib_temp_2.jpg',
    'file:///app/cache/export.json',
  ];
  [own, capture, unreported, unrelated].forEach(uri => mockDisk.set(uri, ''));
  discardTemporary(own);
  discardTemporary(capture);
  expect([...mockDisk.keys()]).toEqual([own, unrelated]);
});
