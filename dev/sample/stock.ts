import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ListingFields, ListingStatus } from '@/domain/listing';
import { changeListing, saveListing } from '@/server/features/listings/writing';
import { prepareImage, type PreparedImage } from '@/server/features/uploads/images';
import { storeUpload } from '@/server/features/uploads/storage';

import { seededRandom } from '../random';
import type { Cast, SampleMember } from './members';
import { specimenDocument } from './specimen';
import { inventStone } from './stones';
import type { Timeline } from './timeline';

const HISTORY_DAYS = 260;

function once<Made>(make: (name: string) => Promise<Made>) {
  const made = new Map<string, Promise<Made>>();
  return (name: string) => {
    const result = made.get(name) ?? make(name);
    made.set(name, result);
    return result;
  };
}

export const samplePicture = once(async (name) =>
  prepareImage(await readFile(path.join(__dirname, 'pictures', name))),
);

function certificateFor(stone: ListingFields): Promise<PreparedImage> {
  return specimenDocument('Gemstone report', [
    ['Report number', `${stone.certNumber}`],
    ['Identification', `${stone.labGrown ? 'lab-grown' : 'natural'} ${stone.species}`],
    ['Weight', `${stone.carat?.toFixed(2)} ct`],
    ['Shape', `${stone.shape}`],
    ['Measurements', `${stone.lengthMm} × ${stone.widthMm} × ${stone.depthMm} mm`],
    ['Treatment', stone.treatment],
  ]);
}

async function stockUp(timeline: Timeline, seller: SampleMember, seed: number): Promise<void> {
  if (!seller.sells) return;
  const { species, currency, stones } = seller.sells;
  const random = seededRandom(seed);
  const initials = seller.companyName.replace(/[^A-Z]/g, '');
  const upload = once(async (name) =>
    storeUpload(timeline.daysAgo(HISTORY_DAYS), seller.id, 'listing', await samplePicture(name)),
  );

  for (let index = 0; index < stones; index++) {
    const id = randomUUID();
    const ctx = timeline.daysAgo(HISTORY_DAYS * (1 - (index + random.next()) / stones));
    const stone = inventStone(random, random.favour(species), currency);
    const status = random.chance(0.9)
      ? 'active'
      : random.pick<ListingStatus>(['draft', 'paused', 'sold']);
    const isScanned = stone.certLab && random.chance(index > stones * 0.9 ? 1 : 0.25);
    await saveListing(ctx, seller.id, id, {
      ...stone,
      market: seller.country,
      stockNumber: `${initials}-${1001 + index}`,
      photos: await Promise.all(stone.photos.map(upload)),
      certImageUrl: isScanned
        ? await storeUpload(ctx, seller.id, 'certificate', await certificateFor(stone))
        : null,
      status: status === 'draft' ? 'draft' : 'active',
    });
    if (status === 'paused' || status === 'sold')
      await changeListing(ctx, seller.id, id, { status });
  }
}

export async function seedStock(timeline: Timeline, { sellers }: Cast): Promise<void> {
  await Promise.all(sellers.map((seller, index) => stockUp(timeline, seller, index + 1)));
}
