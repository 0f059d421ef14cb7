import { DiskFullError, type Files } from './files.types';

const PREFIX = '/downloads/';
const open = (): Promise<Cache> => caches.open('downloads');
const find = async (name: string): Promise<Response | undefined> =>
  (await open()).match(PREFIX + name);

/** An object URL holds its file in memory until it is revoked, so each file gets one. */
const objectUrls = new Map<string, string>();

function forgetUrl(name: string): void {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

async function store(name: string, response: Response): Promise<void> {
  try {
    await (await open()).put(PREFIX + name, response);
    forgetUrl(name);
  } catch (error) {
    throw (error as Error).name === 'QuotaExceededError' ? new DiskFullError() : error;
  }
}

export const files: Files = {
  async download(url, name, { signal, sizeBytes, onProgress }) {
    // Otherwise the browser may clear downloads when its disk runs low.
    void navigator.storage.persist();
    const response = await fetch(url, { signal });
    if (response.status !== 200) throw new Error(`The download was refused: ${response.status}.`);
    let received = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        onProgress?.((received += chunk.length));
        stream.enqueue(chunk);
      },
      // A stream that fails is never stored.
      flush() {
        if (received !== (sizeBytes ?? received)) throw new Error('The download is incomplete.');
      },
    });
    const headers = { 'content-type': response.headers.get('content-type') ?? '' };
    await store(name, new Response(response.body?.pipeThrough(counter), { headers }));
  },

  writeText: (name, text) => store(name, new Response(text)),

  async readText(name) {
    const stored = await find(name);
    if (!stored) throw new Error(`${name} is not stored.`);
    return stored.text();
  },

  async uriOf(name) {
    const blob = await (await find(name))?.blob();
    if (!blob) return null;
    const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, url);
    return url;
  },

  async names() {
    const requests = await (await open()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(PREFIX.length));
  },

  async remove(name) {
    forgetUrl(name);
    await (await open()).delete(PREFIX + name);
  },
};
