import type { DownloadFileOptions, DownloadResult } from 'react-native-fs';
import { Platform } from 'react-native';

/** How the next download goes. A dropped one stops halfway; a stalled one waits to be stopped. */
type Outcome = 'whole' | 'refused' | 'dropped' | 'cutShort' | 'stalled';

export const disk = {
  /** Each file's text, or the address that it came from. */
  files: new Map<string, string>(),
  folders: new Map<string, object | undefined>(),
  freeSpace: 1e10,
  sizeBytes: 1000,
  outcome: 'whole' as Outcome,
};

const stops = new Map<number, () => void>();

function download(jobId: number, options: DownloadFileOptions): Promise<DownloadResult> {
  const { outcome, sizeBytes: contentLength } = disk;
  const isIos = Platform.OS === 'ios';
  return new Promise((resolve, reject) => {
    // A refusal resolves, with no file.
    if (outcome === 'refused') return resolve({ jobId, statusCode: 403, bytesWritten: 0 });
    const bytesWritten = outcome === 'whole' ? contentLength : contentLength / 2;
    options.begin?.({ jobId, statusCode: 200, contentLength, headers: {} });
    options.progress?.({ jobId, contentLength, bytesWritten });
    const ends = outcome === 'whole' || outcome === 'cutShort';
    // Android writes straight to the file. iOS moves it there at the end.
    if (ends || !isIos) disk.files.set(options.toFile, options.fromUrl);
    if (ends) return resolve({ jobId, statusCode: 200, bytesWritten });
    // iOS keeps what it has for resuming, and never settles the promise.
    const interrupt = () => (isIos ? options.resumable?.() : reject(new Error('Connection reset')));
    if (outcome === 'dropped') interrupt();
    else stops.set(jobId, interrupt);
  });
}

function read(path: string): string {
  const content = disk.files.get(path);
  if (content === undefined) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return content;
}

let jobs = 0;

export default {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  mkdir: async (path: string, options?: object) => void disk.folders.set(path, options),
  exists: async (path: string) => disk.files.has(path) || disk.folders.has(path),
  readFile: async (path: string) => read(path),
  writeFile: async (path: string, text: string) => void disk.files.set(path, text),
  readdir: async (folder: string) =>
    [...disk.files.keys()]
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1)),
  async unlink(path: string) {
    if (!disk.folders.delete(path)) read(path);
    for (const file of disk.files.keys())
      if (`${file}/`.startsWith(`${path}/`)) disk.files.delete(file);
  },
  async moveFile(from: string, to: string) {
    if (Platform.OS === 'ios' && disk.files.has(to)) throw new Error('The item already exists.');
    disk.files.set(to, read(from));
    disk.files.delete(from);
  },
  getFSInfo: async () => ({ freeSpace: disk.freeSpace, totalSpace: 1e11 }),
  downloadFile: (options: DownloadFileOptions) => ({
    jobId: ++jobs,
    promise: download(jobs, options),
  }),
  stopDownload: (jobId: number) => stops.get(jobId)?.(),
};
