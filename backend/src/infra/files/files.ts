import type { Readable } from 'node:stream';

/** Both ends included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Stored files. A key is `folder/name.extension`, and its content never changes. */
export interface Files {
  /** All or nothing: a source that fails leaves no file. */
  put: (key: string, source: Readable | Buffer) => Promise<void>;
  /** Undefined when there is no such file. */
  size: (key: string) => Promise<number | undefined>;
  read: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Does nothing when there is no such file. */
  remove: (key: string) => Promise<void>;
  /** Every key, in no order. */
  keys: () => AsyncIterable<string>;
}
