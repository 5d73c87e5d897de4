import { sql } from 'drizzle-orm';

import type { ListingFields } from '@/domain/listing';
import { attachUploads, detachUploads } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';

import { listings } from './tables';

type Pictures = Pick<ListingFields, 'photos' | 'certImageUrl'>;

const certificatesOf = ({ certImageUrl }: Pictures) => (certImageUrl ? [certImageUrl] : []);
export const urlsOf = (pictures: Pictures) => [...pictures.photos, ...certificatesOf(pictures)];

/** Call once the listing is written: claims its pictures and lets go of those it dropped. */
export async function updateAttachments(
  tx: Context,
  ownerId: string,
  before: Pictures,
  after: Pictures,
): Promise<void> {
  await attachUploads(tx, { ownerId, purpose: 'listing', fileUrls: after.photos, field: 'photos' });
  await attachUploads(tx, {
    ownerId,
    purpose: 'certificate',
    fileUrls: certificatesOf(after),
    field: 'certImageUrl',
  });

  const dropped = urlsOf(before).filter((url) => !urlsOf(after).includes(url));
  await releasePictures(tx, ownerId, dropped);
}

/** Leaves pictures to the sweep, unless another of the seller's listings shows them too. */
export async function releasePictures(tx: Context, ownerId: string, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const { rows } = await tx.db.execute<{ url: string }>(sql`
    select unnest(${sql.param(urls)}::text[]) as url
    except
    select unnest(${listings.photos} || ${listings.certImageUrl})
    from ${listings} where ${listings.sellerId} = ${ownerId}`);
  await detachUploads(
    tx,
    rows.map(({ url }) => url),
  );
}
