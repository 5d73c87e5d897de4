import { and, count, eq, gte, sql, type SQL } from 'drizzle-orm';

import type { Demand, DemandQuery, DemandRow, StockGap } from '@/domain/analytics';
import { CARAT_BANDS, SHAPES, SPECIES } from '@/domain/vocabulary';
import { requirements } from '@/server/features/finder/tables';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';

import { bandIndexOf } from './bands';
import { periodOf } from './period';
import { fromMarket, isWanted, type Seller } from './wanted';

const BANDS = CARAT_BANDS.map(({ key }) => key);
const MOST_GAPS = 6;

/** How many requirements there are of each kind. Each counts in every band that it overlaps. */
async function tallyRequirements(ctx: Context, which: SQL | undefined) {
  const kind = {
    species: requirements.species,
    labGrown: requirements.labGrown,
    shapes: requirements.shapes,
    fromBand: bandIndexOf(requirements.caratMin),
    toBand: bandIndexOf(requirements.caratMax),
  };
  const rows = await ctx.db
    .select({ ...kind, count: count() })
    .from(requirements)
    .where(which)
    .groupBy(...Object.values(kind));
  return rows.map((row) => ({ ...row, bands: BANDS.slice(row.fromBand, row.toBand + 1) }));
}

async function tallyStock(ctx: Context, sellerId: string) {
  const kind = {
    species: listings.species,
    labGrown: listings.labGrown,
    shape: listings.shape,
    band: bandIndexOf(listings.carat),
  };
  const rows = await ctx.db
    .select({ ...kind, count: count() })
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), onSale(ctx)))
    .groupBy(...Object.values(kind));
  return rows.map((row) => ({ ...row, shapes: [row.shape], bands: [BANDS[row.band]] }));
}

interface Tally {
  species: string | null;
  labGrown: boolean;
  shapes: (string | null)[];
  bands: (string | undefined)[];
  count: number;
}

const totalOf = (tallies: Tally[], counts: (tally: Tally) => boolean = () => true) =>
  tallies.reduce((sum, tally) => (counts(tally) ? sum + tally.count : sum), 0);

const mostWantedFirst = <Row extends { requirements: number }>(rows: Row[]) =>
  rows.filter((row) => row.requirements > 0).sort((a, b) => b.requirements - a.requirements);

function findGaps(unmatched: Tally[], stock: Tally[]): StockGap[] {
  const gaps = SPECIES.flatMap((species) =>
    [false, true].flatMap((labGrown) => {
      const ofKind = (tally: Tally) => tally.species === species && tally.labGrown === labGrown;
      const [wanted, held] = [unmatched.filter(ofKind), stock.filter(ofKind)];
      return BANDS.flatMap((band) => {
        const inBand = (tally: Tally) => tally.bands.includes(band);
        if (held.some(inBand)) return [];
        return { species, band, labGrown, requirements: totalOf(wanted, inBand) };
      });
    }),
  );
  return mostWantedFirst(gaps).slice(0, MOST_GAPS);
}

async function readPosted(ctx: Context, seller: Seller, { market, days }: DemandQuery) {
  const bothPeriods = periodOf(ctx, days * 2);
  const day = sql<string>`(${requirements.createdAt} at time zone 'UTC')::date`;
  const rows = await ctx.db
    .select({ day, count: count() })
    .from(requirements)
    .where(
      and(
        fromMarket(ctx, seller, market),
        gte(requirements.createdAt, new Date(bothPeriods.first)),
      ),
    )
    .groupBy(day);
  const countOn = new Map(rows.map((row) => [row.day, row.count]));
  const points = bothPeriods.dates.map((date) => ({ date, count: countOn.get(date) ?? 0 }));
  return { series: points.slice(days), previous: points.slice(0, days) };
}

export async function readDemand(
  ctx: Context,
  seller: Seller,
  query: DemandQuery,
): Promise<Demand> {
  const { market } = query;
  const [open, unmatched, stock, posted] = await Promise.all([
    tallyRequirements(ctx, isWanted(ctx, seller, { market })),
    // A requirement for "2 ct and up" that a 3 ct stone matches is no reason to buy a 10 ct one.
    tallyRequirements(ctx, isWanted(ctx, seller, { market, only: 'unmatched' })),
    tallyStock(ctx, seller.id),
    readPosted(ctx, seller, query),
  ]);

  function compare<Key extends string>(
    keys: readonly Key[],
    has: (tally: Tally, key: Key) => boolean,
  ): DemandRow<Key>[] {
    const rows = keys.map((key) => ({
      key,
      requirements: totalOf(open, (tally) => has(tally, key)),
      stock: totalOf(stock, (tally) => has(tally, key)),
    }));
    return mostWantedFirst(rows);
  }

  return {
    open: totalOf(open),
    species: compare(SPECIES, ({ species }, key) => species === key),
    shapes: compare(SHAPES, ({ shapes }, key) => shapes.includes(key)),
    bands: compare(BANDS, ({ bands }, key) => bands.includes(key)),
    gaps: findGaps(unmatched, stock),
    posted,
  };
}
