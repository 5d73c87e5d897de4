import type { ImportCounts, ImportPreview, ImportSettings, PhotoMatch } from '@/domain/imports';
import type { Listing } from '@/domain/listing';

import type { LocalFile } from '../backend';
import { api, callServer } from '../client';
import { STOCK_TAGS } from './listings';

// These calls are thunks: a preview can be megabytes, and has no place in the cache.

const LONG_WORK_MS = 300_000;

export interface StockUpload {
  file: LocalFile;
  settings: ImportSettings;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

const sendingTo =
  <Data>(path: string) =>
  ({ file, settings: { defaults, choices }, onProgress, signal }: StockUpload) => {
    const fields = { defaults: JSON.stringify(defaults), choices: JSON.stringify(choices) };
    const upload = { file, fields, onProgress };
    return callServer<Data>({ method: 'POST', path, upload, signal, timeoutMs: LONG_WORK_MS });
  };

export const previewImport = sendingTo<ImportPreview>('/imports/preview');
export const fetchFaultyRows = sendingTo<string>('/imports/faults');
export const runImport = sendingTo<ImportCounts>('/imports');

export const exportStock = () =>
  callServer<string>({ path: '/listings/export', timeoutMs: LONG_WORK_MS });

export const matchPhotos = (fileNames: string[]) =>
  callServer<{ matches: PhotoMatch[] }>({
    method: 'POST',
    path: '/imports/photos',
    body: { fileNames },
  });

export const setPhotos = (listingId: string, photos: string[]) =>
  callServer<Listing>({ method: 'PATCH', path: `/listings/${listingId}`, body: { photos } });

/** Sent once when a whole batch is done, so that lists are not fetched again for each stone. */
export const stockChanged = () => api.util.invalidateTags([...STOCK_TAGS]);
