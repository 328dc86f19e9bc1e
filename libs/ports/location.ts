/** `denied` can be asked again; `blocked` and `off` are changed only in the phone's settings. */
export type LocationAccess = 'granted' | 'denied' | 'blocked' | 'off';

export interface LocationService {
  requestAccess(): Promise<LocationAccess>;
}
