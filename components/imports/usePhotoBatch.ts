import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchPhotos, setPhotos, stockChanged } from '@/api/endpoints/imports';
import { uploadPhoto } from '@/api/endpoints/uploads';
import { asFailure } from '@/api/failure';
import type { PickedFile } from '@/components/photos/useFileDrop';
import { IMPORT_LIMITS } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import type { Listing } from '@/domain/listing';
import { useAppDispatch } from '@/hooks/useStore';
import { measurePhoto, shrinkPhoto } from '@/utils/photos';

/** What to do with a stone that has photos. Skipping lets a broken-off batch be chosen again. */
export const EXISTING_MODES = ['skip', 'add', 'replace'] as const;
type ExistingMode = (typeof EXISTING_MODES)[number];

const STONES_AT_ONCE = 3;
// A camera's folder also holds videos and raw files of the same names.
const PHOTO_NAME = /\.(?:jpe?g|png|webp|gif|avif|hei[cf])$/i;

export interface PhotoGroup {
  listing: Listing;
  files: PickedFile[];
  state: 'waiting' | 'sending' | 'attached' | 'failed';
  fault?: string;
}

const keptPhotos = ({ listing }: PhotoGroup, mode: ExistingMode) =>
  mode === 'replace' ? [] : listing.photos;

/** The photos that go to this stone, as far as it has room. */
export function filesToSend(group: PhotoGroup, mode: ExistingMode): PickedFile[] {
  const { length } = keptPhotos(group, mode);
  return mode === 'skip' && length > 0 ? [] : group.files.slice(0, LIMITS.listingPhotos - length);
}

/** Many photos, from being chosen to being on their stones. */
export function usePhotoBatch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [batch, setBatch] = useState<{ groups: PhotoGroup[]; unmatched: string[]; size: number }>();
  const [mode, setMode] = useState<ExistingMode>('skip');
  const [busy, setBusy] = useState<'matching' | 'sending'>();
  const [fault, setFault] = useState<string>();
  const [inTurn] = useState(() => pLimit(STONES_AT_ONCE));
  const [uploaded] = useState(() => new Map<PickedFile, string>());

  useEffect(
    () => () => {
      if (inTurn.pendingCount > 0) dispatch(stockChanged());
      inTurn.clearQueue();
    },
    [inTurn, dispatch],
  );

  async function choose(picked: PickedFile[]) {
    const files = picked.filter(
      ({ name, mimeType }) => PHOTO_NAME.test(name) || mimeType === 'image/jpeg',
    );
    const max = IMPORT_LIMITS.photosAtOnce;
    if (files.length === 0) return setFault(t('refusals.unreadable_image'));
    if (files.length > max) return setFault(t('imports.photos.tooMany', { max }));
    setFault(undefined);
    setBusy('matching');
    try {
      const { matches } = await dispatch(matchPhotos(files.map(({ name }) => name)));
      const groups = matches.map(({ listing, files: positions }): PhotoGroup => ({
        listing,
        files: positions.flatMap((position) => files[position] ?? []),
        state: 'waiting',
      }));
      const matched = new Set(groups.flatMap((group) => group.files));
      const unmatched = picked.filter((file) => !matched.has(file)).map(({ name }) => name);
      setBatch({ groups, unmatched, size: matched.size });
      setMode('skip');
    } catch (error) {
      setFault(asFailure(error).message);
    }
    setBusy(undefined);
  }

  /** Null for a file that is no image after all. */
  async function upload(file: PickedFile): Promise<string | null> {
    const uri = await measurePhoto(file)
      .then(shrinkPhoto)
      .catch(() => null);
    if (!uri) return null;
    const { fileUrl } = await dispatch(uploadPhoto(uri, 'listing'));
    uploaded.set(file, fileUrl);
    return fileUrl;
  }

  /** A stone gets its photos together. Trying again sends only those that did not arrive. */
  async function attach(group: PhotoGroup) {
    const mark = (state: PhotoGroup['state'], reason?: string) =>
      setBatch(
        (shown) =>
          shown && {
            ...shown,
            groups: shown.groups.map((one) =>
              one.listing === group.listing ? { ...one, state, fault: reason } : one,
            ),
          },
      );
    mark('sending');
    try {
      const added: string[] = [];
      let reason: string | undefined;
      for (const file of filesToSend(group, mode)) {
        const fileUrl = uploaded.get(file) ?? (await upload(file));
        if (fileUrl) added.push(fileUrl);
        else
          reason = t('common.labelled', {
            label: file.name,
            value: t('refusals.unreadable_image'),
          });
      }
      if (added.length === 0) return mark('failed', reason);
      await dispatch(setPhotos(group.listing.id, [...keptPhotos(group, mode), ...added]));
      mark('attached', reason);
    } catch (error) {
      mark('failed', asFailure(error).message);
    }
  }

  const sendable = batch?.groups.filter((group) => filesToSend(group, mode).length > 0) ?? [];
  const unsent = sendable.filter(({ state }) => state !== 'attached');
  const countPhotos = (groups: PhotoGroup[]) =>
    groups.reduce((sum, group) => sum + filesToSend(group, mode).length, 0);

  async function send() {
    setBusy('sending');
    await Promise.all(unsent.map((group) => inTurn(attach, group)));
    dispatch(stockChanged());
    const faultsFirst = (a: PhotoGroup, b: PhotoGroup) => Number(!!b.fault) - Number(!!a.fault);
    setBatch((shown) => shown && { ...shown, groups: [...shown.groups].sort(faultsFirst) });
    setBusy(undefined);
  }

  return {
    ...{ batch, mode, setMode, busy, fault, choose, send },
    attached:
      batch?.groups.filter(({ state }) => state === 'attached').map(({ listing }) => listing) ?? [],
    photosInAll: countPhotos(sendable),
    photosLeft: countPhotos(unsent),
    startAgain: () => setBatch(undefined),
  };
}

export type PhotoBatch = ReturnType<typeof usePhotoBatch>;
