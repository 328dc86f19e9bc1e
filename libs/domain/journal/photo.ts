export const PHOTO_MAX_SIDE = 1_600;
export const PHOTO_MAX_BYTES = 2_000_000;
/** Base64 no longer than this is within the limit, whatever its padding. */
export const PHOTO_MAX_BASE64 = Math.floor(PHOTO_MAX_BYTES / 3) * 4;

export type PhotoRef = {
  reflectionId: string;
  photoKey: string;
};

interface Size {
  width: number;
  height: number;
}

/** The size at which a picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_MAX_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
