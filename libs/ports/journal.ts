import type { ComponentType, Ref } from 'react';

/** `denied` can be asked again; `blocked` is changed only in the phone's settings. */
export type CameraAccess = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Shutter {
  /** Gives the address of the picture taken. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  facing: 'back' | 'front';
  active: boolean;
  /** Taking a picture before the camera has started can crash on iOS. */
  onReadyChange(ready: boolean): void;
  onError(): void;
}

export interface Pictures {
  /** Gives the address of the picture chosen. Refuses with `canceled` or `notPicture`. */
  pickFromLibrary(): Promise<string>;
  /** A picture as base64 of the JPEG that is kept. Refuses with `notPicture`. */
  reencode(uri: string): Promise<string>;
  clearCache(): Promise<void>;
}

/** Photos that exist nowhere else yet. They are named by key, never by a path, which can change. */
export interface UnsentPhotos {
  write(uid: string, key: string, base64: string): Promise<void>;
  /** Null when the file is gone. */
  read(uid: string, key: string): Promise<string | null>;
  /** The keys of the files that are there. */
  list(uid: string): Promise<string[]>;
  uriOf(uid: string, key: string): Promise<string>;
  remove(uid: string, key: string): Promise<void>;
  removeAll(uid: string): Promise<void>;
}

export interface JournalDevice {
  camera: {
    requestAccess(): Promise<CameraAccess>;
    hasAccess(): Promise<boolean>;
    openSettings(): Promise<void>;
  };
  Viewfinder: ComponentType<ViewfinderProps>;
  pictures: Pictures;
  unsentPhotos: UnsentPhotos;
}
