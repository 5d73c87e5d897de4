import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns';
import { and, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';

import type { ImageSize, UploadPurpose } from '@/domain/upload';
import { problem, UUID } from '@/domain/validation';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { invalid } from '@/server/platform/refusal';

import type { PreparedImage } from './images';
import { uploads } from './tables';

// Long enough for a message that waits in an outbox through a trade show.
const UNATTACHED_DAYS = 14;
const SWEEP_BATCH = 200;
const SIZES: ImageSize[] = ['full', 'card'];

export const fileKey = (id: string, size: ImageSize) => `${id}-${size}.jpg`;

const urlOf = (id: string, purpose: UploadPurpose) =>
  `/${purpose === 'listing' ? 'photos' : 'files'}/${id}`;
const idOf = (fileUrl: string) => fileUrl.slice(fileUrl.lastIndexOf('/') + 1);

export async function storeUpload(
  ctx: Context,
  ownerId: string,
  purpose: UploadPurpose,
  image: PreparedImage,
): Promise<string> {
  const id = randomUUID();
  // The row goes first, so that a crash leaves nothing that the sweep cannot find.
  await ctx.db
    .insert(uploads)
    .values({ id, ownerId, purpose, createdAt: ctx.now(), unattachedSince: ctx.now() });
  await Promise.all(SIZES.map((size) => ctx.files.write(fileKey(id, size), image[size])));
  return urlOf(id, purpose);
}

interface Attachment {
  ownerId: string;
  purpose: UploadPurpose;
  fileUrls: string[];
  /** The field to name if one of them is not the owner's own upload. */
  field: string;
  readerId?: string;
}

/** Marks uploads as shown by a record, refusing any that the owner did not make for this purpose. */
export async function attachUploads(
  ctx: Context,
  { ownerId, purpose, fileUrls, field, readerId }: Attachment,
): Promise<void> {
  if (fileUrls.length === 0) return;
  const refusal = () => invalid({ [field]: problem('problems.notYourUpload') });
  const isOurs = (url: string) =>
    UUID.test(idOf(url)) && url === urlOf(idOf(url).toLowerCase(), purpose);
  if (!fileUrls.every(isOurs)) throw refusal();

  const ids = [...new Set(fileUrls.map(idOf))];
  const attached = await ctx.db
    .update(uploads)
    .set({
      unattachedSince: null,
      ...(readerId && {
        readerIds: sql`array_append(array_remove(${uploads.readerIds}, ${readerId}), ${readerId})`,
      }),
    })
    .where(
      and(inArray(uploads.id, ids), eq(uploads.ownerId, ownerId), eq(uploads.purpose, purpose)),
    )
    .returning({ id: uploads.id });
  if (attached.length < ids.length) throw refusal();
}

export async function showToReviewers(ctx: Context, fileUrl: string): Promise<void> {
  await ctx.db
    .update(uploads)
    .set({ reported: true })
    .where(eq(uploads.id, idOf(fileUrl)));
}

/** Leaves uploads that no record shows any longer to the sweep. */
export async function detachUploads(ctx: Context, fileUrls: string[]): Promise<void> {
  if (fileUrls.length === 0) return;
  await ctx.db
    .update(uploads)
    .set({ unattachedSince: ctx.now() })
    .where(inArray(uploads.id, fileUrls.map(idOf)));
}

/** Removes the files of deleted accounts, and those long unattached. */
export async function sweepUploads(ctx: Context): Promise<void> {
  const abandoned = or(
    isNull(uploads.ownerId),
    lt(uploads.unattachedSince, subDays(ctx.now(), UNATTACHED_DAYS)),
  );
  let swept: number;
  do {
    swept = await transaction(ctx, async ({ db, files }) => {
      const batch = db
        .select({ id: uploads.id })
        .from(uploads)
        .where(abandoned)
        .limit(SWEEP_BATCH)
        .for('update', { skipLocked: true });
      const rows = await db
        .delete(uploads)
        .where(inArray(uploads.id, batch))
        .returning({ id: uploads.id });
      await Promise.all(
        rows.flatMap(({ id }) => SIZES.map((size) => files.remove(fileKey(id, size)))),
      );
      return rows.length;
    });
  } while (swept >= SWEEP_BATCH);
}
