import { waitFor } from '@testing-library/react-native';
import { files } from './files';
import { DiskFullError, type Transfer } from './files.types';

const { disk } = require('react-native-fs') as typeof import('../../__mocks__/react-native-fs');

const download = (transfer: Partial<Transfer> = {}) =>
  files.download('https://respite.test/a', 'a.mp4', {
    signal: new AbortController().signal,
    ...transfer,
  });

beforeEach(() => {
  disk.files.clear();
  Object.assign(disk, { outcome: 'whole', freeSpace: 1e10 });
});

test('a whole download is stored under its name, outside backups', async () => {
  const onProgress = jest.fn();
  await download({ sizeBytes: 1000, onProgress });
  await download();

  expect(await files.names()).toEqual(['a.mp4']);
  expect(await files.uriOf('a.mp4')).toBe('file:///documents/downloads/a.mp4');
  expect(onProgress).toHaveBeenCalledWith(1000);
  expect(disk.folders.get('/documents/downloads')).toEqual({ NSURLIsExcludedFromBackupKey: true });
});

test.each(['refused', 'dropped', 'cutShort'] as const)(
  'a %s download fails and leaves nothing',
  async (outcome) => {
    disk.outcome = outcome;
    await expect(download()).rejects.toThrow(/status|interrupted|reset/);
    expect(await files.names()).toEqual([]);
    expect(await files.uriOf('a.mp4')).toBeNull();
  },
);

test('a file of another size than the catalog gives is refused', async () => {
  await expect(download({ sizeBytes: 999 })).rejects.toThrow('incomplete');
  expect(await files.names()).toEqual([]);
});

test('cancelling ends a stalled download and leaves nothing', async () => {
  disk.outcome = 'stalled';
  const [stop, onProgress] = [new AbortController(), jest.fn()];
  const running = download({ signal: stop.signal, onProgress });
  await waitFor(() => expect(onProgress).toHaveBeenCalledWith(500));
  stop.abort();

  await expect(running).rejects.toThrow('interrupted');
  expect(await files.names()).toEqual([]);
});

test('a full disk is named as the cause, before or during a download', async () => {
  await expect(download({ sizeBytes: 1e10 })).rejects.toThrow(DiskFullError);

  disk.outcome = 'dropped';
  await expect(download({ onProgress: () => (disk.freeSpace = 0) })).rejects.toThrow(DiskFullError);
  expect(await files.names()).toEqual([]);
});
