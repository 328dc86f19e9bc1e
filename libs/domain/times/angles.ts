/** The same direction, from 0 up to 360. */
export const onCompass = (degrees: number) => ((degrees % 360) + 360) % 360;

/** Degrees clockwise from north. */
export const directionOf = (east: number, north: number) =>
  onCompass((Math.atan2(east, north) * 180) / Math.PI);

/** The short way round, from -180 up to 180. Positive is to the right. */
export const turnBetween = (from: number, to: number) => onCompass(to - from + 180) - 180;
