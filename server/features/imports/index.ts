import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { photoNamesSchema, type PhotoMatch } from '@/domain/imports';
import { listingsById } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import { sendCsv } from '@/server/platform/csv';
import type { Feature } from '@/server/platform/feature';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { exportRows } from './exporting';
import { faultyRows } from './faultyRows';
import { matchPhotoNames } from './photoNames';
import { presentPreview } from './preview';
import { progressListener } from './progress';
import { receiveFile } from './receiving';
import { storedStock } from './storedStock';
import { importStock } from './writing';

async function matchPhotos(
  ctx: Context,
  sellerId: string,
  fileNames: string[],
): Promise<PhotoMatch[]> {
  const numbered = await ctx.db
    .select({ id: listings.id, stockNumber: sql<string>`${listings.stockNumber}` })
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), isNotNull(listings.stockNumber)));
  const matches = matchPhotoNames(fileNames, numbered);
  const stones = await listingsById(ctx, [...matches.keys()], sellerId);
  return [...matches].flatMap(([id, files]) => {
    const listing = stones.get(id);
    return listing ? { listing, files } : [];
  });
}

export const imports: Feature = {
  routes: [
    route('POST', '/imports/preview', 'seller', async (call) => {
      const received = await receiveFile(call);
      return presentPreview(received, await received.plan(call.ctx), call.language);
    }),
    route('POST', '/imports/faults', 'seller', async (call) => {
      const { file, plan } = await receiveFile(call);
      const rows = await faultyRows(file, await plan(call.ctx), call.language);
      sendCsv(call.response, 'brifka-faulty-rows.csv', rows);
    }),
    route('POST', '/imports', 'seller', async (call) =>
      importStock(call.ctx, call.caller.id, await receiveFile(call)),
    ),
    route('POST', '/imports/photos', 'seller', async ({ ctx, caller, body }) => ({
      matches: await matchPhotos(ctx, caller.id, parse(photoNamesSchema, body).fileNames),
    })),
    route('GET', '/listings/export', 'seller', async ({ ctx, caller, response }) =>
      sendCsv(response, 'brifka-stock.csv', exportRows(await storedStock(ctx, caller.id))),
    ),
  ],
  listeners: [progressListener],
};
