export interface CrashReports {
  identify(uid: string | null): void;
  report(error: unknown): void;
}

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileSharing {
  share(file: TextFile): Promise<void>;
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
}
