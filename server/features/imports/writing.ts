import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { ImportCounts } from '@/domain/imports';
import { LISTING_FIELDS } from '@/domain/listing';
import { listings, type ListingRow } from '@/server/features/listings/tables';
import { listingsOffered } from '@/server/features/listings/writing';
import type { Context } from '@/server/platform/context';
import { brokenConstraint, transaction } from '@/server/platform/database';
import { Refusal } from '@/server/platform/refusal';

import type { Verdict } from './judging';
import { countOutcomes } from './planning';
import type { ReceivedFile } from './receiving';
import { remember } from './remembering';

const BATCH = 500;

const columnsFor = (names: string[]) =>
  names.map((name) => ({ name: name as keyof ListingRow, column: toSnakeCase(name) }));
const UPDATED = columnsFor([...LISTING_FIELDS, 'updatedAt']);
const INSERTED = [...columnsFor(['id', 'sellerId', 'createdAt']), ...UPDATED];

const listOf = (columns: typeof UPDATED, prefix = '') =>
  sql.raw(columns.map(({ column }) => prefix + column).join(', '));

/** Sends a batch as one JSON value: building a parameter for every cell takes longer than the write. */
async function upsert(tx: Context, stones: Partial<ListingRow>[]): Promise<void> {
  const records = stones.map((stone) =>
    Object.fromEntries(INSERTED.map(({ name, column }) => [column, stone[name]])),
  );
  await tx.db.execute(sql`
    insert into ${listings} (${listOf(INSERTED)})
    select ${listOf(INSERTED)} from json_populate_recordset(null::${listings}, ${JSON.stringify(records)})
    on conflict (id) do update set (${listOf(UPDATED)}) = (${listOf(UPDATED, 'excluded.')})`);
}

async function saveBatch(tx: Context, sellerId: string, batch: Verdict[]): Promise<void> {
  const now = tx.now();
  await upsert(
    tx,
    batch.map(({ listing, stored }) => ({
      ...listing,
      id: stored?.id ?? randomUUID(),
      sellerId,
      createdAt: now,
      updatedAt: now,
    })),
  );
  const listingIds = batch.flatMap(({ stored }) => (stored?.status === 'active' ? stored.id : []));
  if (listingIds.length > 0) await listingsOffered.add(tx, { listingIds });
}

/** Two imports at once would each find a row new. */
async function takeTurn(tx: Context, sellerId: string): Promise<void> {
  const { rows } = await tx.db.execute<{ taken: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${`import ${sellerId}`}, 0)) as taken`,
  );
  if (!rows[0]?.taken) throw new Refusal(409, 'imports.refusals.import_running');
}

function explainConflict(error: unknown): never {
  if (brokenConstraint(error) !== 'listings_stock_number') throw error;
  throw new Refusal(409, 'imports.refusals.stock_changed');
}

/** Writes every good row or, if it is interrupted, none. No stone's status is changed. */
export function importStock(
  ctx: Context,
  sellerId: string,
  { file, layout, plan, report }: ReceivedFile,
): Promise<ImportCounts> {
  return transaction(ctx, async (tx) => {
    await takeTurn(tx, sellerId);
    const verdicts = await plan(tx, { writes: true });
    const toSave = verdicts.filter(({ outcome }) => outcome === 'new' || outcome === 'changed');
    for (let done = 0; done < toSave.length; done += BATCH) {
      report('saving', done, toSave.length);
      await saveBatch(tx, sellerId, toSave.slice(done, done + BATCH)).catch(explainConflict);
    }
    await remember(tx, sellerId, layout, file.settings);
    return countOutcomes(verdicts);
  });
}
