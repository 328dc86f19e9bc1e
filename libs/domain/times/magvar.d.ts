declare module 'magvar' {
  /** Degrees by which magnetic north lies east of true north. */
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date): number;
}
