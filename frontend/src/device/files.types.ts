export class DiskFullError extends Error {
  constructor() {
    super('There is no room left on this device.');
    this.name = 'DiskFullError';
  }
}

export interface Transfer {
  signal: AbortSignal;
  /** When given, a file of any other size is refused. */
  sizeBytes?: number;
  onProgress?: (receivedBytes: number) => void;
}

/** Files kept for offline use. They go by name, since iOS moves the folder at each update. */
export interface Files {
  /** Stores all of `url` or nothing. Throws `DiskFullError` when that is the cause. */
  download: (url: string, name: string, transfer: Transfer) => Promise<void>;
  writeText: (name: string, text: string) => Promise<void>;
  readText: (name: string) => Promise<string>;
  /** For a player or an image. `null` if the file is gone. */
  uriOf: (name: string) => Promise<string | null>;
  names: () => Promise<string[]>;
  remove: (name: string) => Promise<void>;
}
