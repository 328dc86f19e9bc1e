import type { InvitationAddresses } from './groups';

export interface CrashReports {
  identify(uid: string | null): void;
  report(error: unknown): void;
}

/** A file that is written piece by piece, and then handed to another app. */
export interface OutgoingFile {
  /** Refuses with `noSpace`. */
  append(bytes: Uint8Array): void;
  share(mimeType: string): Promise<void>;
}

export interface FileSharing {
  /** Refuses with `noSpace`. */
  create(name: string): OutgoingFile;
  /** Deletes the copies that were made for sharing. */
  clear(): Promise<void>;
}

export interface AccountDevice {
  files: FileSharing;
}

/** What the build's configuration decides. */
export interface Operator {
  crashReports: CrashReports;
  contactEmail: string;
  invitationAddresses: InvitationAddresses;
}
