import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    /** Every peer connection and device track that the page has made. */
    peers: RTCPeerConnection[];
    tracks: MediaStreamTrack[];
  }
}

/** From the next load on, lets the test see the page's connections and devices. */
export async function watchMedia(page: Page, iceTransportPolicy?: 'relay'): Promise<void> {
  await page.addInitScript((policy) => {
    Object.assign(window, { peers: [], tracks: [] });
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Peer, [configuration]) {
        const peer = new Peer({ ...configuration, iceTransportPolicy: policy });
        window.peers.push(peer);
        return peer;
      },
    });
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  }, iceTransportPolicy);
}

/** Over the page's newest connection. */
export function received(page: Page) {
  return page.evaluate(async () => {
    const reports = [...((await window.peers.at(-1)?.getStats())?.values() ?? [])];
    const inbound = reports.filter(({ type }) => type === 'inbound-rtp');
    const pairId = reports.find(({ type }) => type === 'transport')?.selectedCandidatePairId;
    const localId = reports.find(({ id }) => id === pairId)?.localCandidateId;
    const local = reports.find(({ id }) => id === localId);
    return {
      frames: Number(inbound.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0),
      audioBytes: Number(inbound.find(({ kind }) => kind === 'audio')?.bytesReceived ?? 0),
      route: [local?.candidateType, local?.relayProtocol].filter(Boolean).join(' over '),
    };
  });
}

export async function expectRising(page: Page, count: 'frames' | 'audioBytes'): Promise<void> {
  const read = async () => (await received(page))[count];
  const patience = { timeout: 30_000, intervals: [100] };
  await expect.poll(read, patience).toBeGreaterThan(0);
  const before = await read();
  await expect.poll(read, patience).toBeGreaterThan(before);
}

export async function expectSoundAndPicture(...pages: Page[]): Promise<void> {
  for (const page of pages) {
    await expect(page.getByRole('img', { name: /^Live picture/ })).toBeVisible({ timeout: 30_000 });
    await expectRising(page, 'audioBytes');
    await expectRising(page, 'frames');
  }
}

export const devicesInUse = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    window.tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind),
  );
