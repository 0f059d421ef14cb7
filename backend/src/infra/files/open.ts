import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Files } from './files';
import { localFiles } from './local';

export async function openFiles(settings: Settings): Promise<Files> {
  return settings.S3_ENDPOINT
    ? (await import('./s3')).s3Files(settings.S3_ENDPOINT, settings)
    : localFiles(join(settings.DATA_DIR, 'files'));
}
