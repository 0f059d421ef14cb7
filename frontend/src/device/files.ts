import fs from 'react-native-fs';
import { DiskFullError, type Files, type Transfer } from './files.types';

const FOLDER = `${fs.DocumentDirectoryPath}/downloads`;

/** Left free, so that the queue of completions can still be saved. */
const RESERVE_BYTES = 20_000_000;

const pathOf = (name: string): string => `${FOLDER}/${name}`;
const makeFolder = (): Promise<void> => fs.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

async function remove(name: string): Promise<void> {
  if (await fs.exists(pathOf(name))) await fs.unlink(pathOf(name));
}

async function checkRoom(sizeBytes = 0): Promise<void> {
  if ((await fs.getFSInfo()).freeSpace < sizeBytes + RESERVE_BYTES) throw new DiskFullError();
}

function fetchTo(fromUrl: string, toFile: string, transfer: Transfer): Promise<void> {
  return new Promise((resolve, reject) => {
    const interrupted = (): void => reject(new Error('The download was interrupted.'));
    if (transfer.signal.aborted) return interrupted();
    let expectedBytes = transfer.sizeBytes;
    const { jobId, promise } = fs.downloadFile({
      fromUrl,
      toFile,
      cacheable: false,
      // Otherwise iOS drops the transfer when the phone locks.
      background: true,
      progressInterval: 250,
      // iOS reports no progress without a `begin` callback.
      begin: ({ contentLength }) =>
        (expectedBytes ??= contentLength < 0 ? undefined : contentLength),
      progress: ({ bytesWritten }) => transfer.onProgress?.(bytesWritten),
      // On iOS a dropped connection calls this and leaves the promise pending for ever.
      resumable: interrupted,
    });
    transfer.signal.addEventListener('abort', () => {
      fs.stopDownload(jobId);
      interrupted();
    });
    // A refusal and a body cut short both resolve like a success.
    promise.then(({ statusCode, bytesWritten }) => {
      if (statusCode === 200 && bytesWritten === (expectedBytes ?? bytesWritten)) resolve();
      else reject(new Error(`The download ended with status ${statusCode}, incomplete.`));
    }, reject);
  });
}

let attempts = 0;

export const files: Files = {
  async download(url, name, transfer) {
    await makeFolder();
    await checkRoom(transfer.sizeBytes);
    // Its own name for each attempt: Android goes on writing for a moment after a stop.
    const partial = `${name}.${++attempts}.part`;
    try {
      await fetchTo(url, pathOf(partial), transfer);
      await remove(name);
      await fs.moveFile(pathOf(partial), pathOf(name));
    } catch (error) {
      // The platforms word a full disk differently, so measure before freeing the partial file.
      await checkRoom().finally(() => remove(partial));
      throw error;
    }
  },

  async writeText(name, text) {
    await makeFolder();
    await fs.writeFile(pathOf(name), text, 'utf8');
  },

  readText: (name) => fs.readFile(pathOf(name), 'utf8'),

  uriOf: async (name) => ((await fs.exists(pathOf(name))) ? `file://${pathOf(name)}` : null),

  names: async () => ((await fs.exists(FOLDER)) ? fs.readdir(FOLDER) : []),

  remove,
};
