import { desc } from 'drizzle-orm';

import {
  METRICS,
  NO_FIGURES,
  type ExportQuery,
  type Figures,
  type Scope,
} from '@/domain/analytics';
import type { Language, TextKey } from '@/domain/language';
import { events } from '@/server/features/activity/tables';
import { listings } from '@/server/features/listings/tables';
import type { Context } from '@/server/platform/context';
import type { Cell } from '@/server/platform/csv';
import { word } from '@/server/platform/wording';

import { figureColumns, sellerEvents } from './counting';
import { readPerformance } from './performance';
import { periodOf } from './period';
import { everPublished } from './ranking';

type Word = (key: TextKey) => string;

const figureCells = (figures: Figures) => METRICS.map((metric) => figures[metric]);
const figureHeadings = (say: Word) => METRICS.map((metric) => say(`analytics.metrics.${metric}`));

async function rowsByDay(ctx: Context, sellerId: string, scope: Scope, say: Word) {
  const { series } = await readPerformance(ctx, sellerId, scope);
  return [
    [say('analytics.table.day'), ...figureHeadings(say)],
    ...series.map((point) => [point.date, ...figureCells(point)]),
  ];
}

// prettier-ignore
const STONE_COLUMNS = [
  'stockNumber', 'species', 'variety', 'shape', 'carat', 'price', 'currency',
] as const;

async function rowsByListing(ctx: Context, sellerId: string, { days }: Scope, say: Word) {
  const { id, status, stockNumber, species, variety, shape, carat, price, currency } = listings;
  const [stones, counted] = await Promise.all([
    ctx.db
      .select({ id, status, stockNumber, species, variety, shape, carat, price, currency })
      .from(listings)
      .where(everPublished(sellerId))
      .orderBy(desc(listings.publishedAt)),
    ctx.db
      .select({ id: events.listingId, figures: figureColumns })
      .from(events)
      .where(sellerEvents(sellerId, periodOf(ctx, days)))
      .groupBy(events.listingId),
  ]);
  const figuresOf = new Map(counted.map((row) => [row.id, row.figures]));
  const headings = [
    ...STONE_COLUMNS.map((column) => say(`stone.fields.${column}`)),
    say('analytics.export.status'),
  ];
  const rows: Cell[][] = stones
    .map((stone) => ({ stone, figures: figuresOf.get(stone.id) ?? NO_FIGURES }))
    .sort((a, b) => b.figures.views - a.figures.views)
    .map(({ stone, figures }) => [
      stone.stockNumber,
      stone.species && say(`vocabulary.species.${stone.species}`),
      stone.variety && say(`vocabulary.variety.${stone.variety}`),
      stone.shape && say(`vocabulary.shape.${stone.shape}`),
      stone.carat,
      stone.price,
      stone.currency,
      say(`vocabulary.listingStatus.${stone.status}`),
      ...figureCells(figures),
    ]);
  const withoutStone = figuresOf.get(null);
  if (withoutStone) {
    const blanks = headings.slice(1).map(() => null);
    rows.push([say('analytics.export.withoutStone'), ...blanks, ...figureCells(withoutStone)]);
  }
  return [[...headings, ...figureHeadings(say)], ...rows];
}

/** The period's figures as the rows of a spreadsheet, headings first. */
export function exportRows(
  ctx: Context,
  sellerId: string,
  { by, ...scope }: ExportQuery,
  language: Language,
): Promise<Cell[][]> {
  // Thousands of rows repeat the same few words, and wording one is slow.
  const said = new Map<TextKey, string>();
  function say(key: TextKey): string {
    const text = said.get(key) ?? word(language, key);
    said.set(key, text);
    return text;
  }
  return { day: rowsByDay, listing: rowsByListing }[by](ctx, sellerId, scope, say);
}
