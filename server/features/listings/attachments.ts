import { sql } from 'drizzle-orm';

import type { ListingFields } from '@/domain/listing';
import { attachUploads, detachUploads } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';

import { listings } from './tables';

type Pictures = Pick<ListingFields, 'photos' | 'certImageUrl'>;

const certificatesOf = ({ certImageUrl }: Pictures) => (certImageUrl ? [certImageUrl] : []);
const urlsOf = (pictures: Pictures) => [...pictures.photos, ...certificatesOf(pictures)];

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
  if (dropped.length === 0) return;
  // Another of the seller's listings may show the same picture.
  const { rows } = await tx.db.execute<{ url: string }>(sql`
    select url from unnest(${sql.param(dropped)}::text[]) as url
    where not exists (
      select from ${listings}
      where ${listings.sellerId} = ${ownerId}
        and (url = any(${listings.photos}) or url = ${listings.certImageUrl}))`);
  await detachUploads(
    tx,
    rows.map(({ url }) => url),
  );
}
