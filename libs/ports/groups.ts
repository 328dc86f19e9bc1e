import type { Stop } from './listening';

export interface GroupsDevice {
  /** The link that launched the app, if any, and each one opened afterwards. */
  links: { watch(listener: (link: string) => void): Stop };
}

/** The https addresses that the operator has set for invitations. */
export interface InvitationAddresses {
  site?: string;
  appStore?: string;
  playStore?: string;
}
