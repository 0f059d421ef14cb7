import { createHmac, timingSafeEqual } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import { pathOf } from '@respite/core/api/client';
import type { Endpoint } from '@respite/core/api/endpoint';
import { ApiError } from '@respite/core/api/error';
import { serviceApi } from '@respite/core/api/service-api';
import type { Clock } from './clock';

type Params = Record<string, string>;

/** Absolute URLs that work without a token until they expire. */
export interface Links {
  to: (target: Endpoint & { access: 'signed-link' }, params: Params, expiresAt: Date) => string;
  /** To a stored file, served with `Range`. The same key and expiry give the same URL. */
  toFile: (key: string, expiresAt: Date) => string;
  /** Throws unless `url` is one of ours and still good. */
  verify: (url: string) => void;
}

export function createLinks(publicUrl: string, key: Buffer, clock: Clock): Links {
  const signatureOf = (path: string, expires: string): string =>
    createHmac('sha256', key).update(`${path}\n${expires}`).digest().toString('base64url', 0, 18);

  const to: Links['to'] = (target, params, expiresAt) => {
    const path = pathOf(target, params);
    const expires = String(getUnixTime(expiresAt));
    return `${publicUrl}${path}?expires=${expires}&signature=${signatureOf(path, expires)}`;
  };

  return {
    to,
    toFile(fileKey, expiresAt) {
      const [folder = '', name = ''] = fileKey.split('/');
      return to(serviceApi.file, { folder, name }, expiresAt);
    },
    verify(url) {
      const { pathname, searchParams } = new URL(url, publicUrl);
      const expires = searchParams.get('expires') ?? '';
      const given = Buffer.from(searchParams.get('signature') ?? '');
      const wanted = Buffer.from(signatureOf(pathname, expires));
      if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) {
        throw new ApiError(403, 'link_invalid', 'This link is not valid.');
      }
      if (getUnixTime(clock.now()) > Number(expires)) {
        throw new ApiError(403, 'link_expired', 'This link has expired.');
      }
    },
  };
}
