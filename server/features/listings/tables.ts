import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';

import { LIMITS } from '@/domain/limits';
import { LISTING_STATUSES, PAUSE_REASONS } from '@/domain/listing';
import { THREE_DECIMAL_CURRENCIES, WHOLE_UNIT_CURRENCIES } from '@/domain/money';
import {
  TREATMENTS,
  type Clarity,
  type Colour,
  type Lab,
  type Locality,
  type Shape,
  type Species,
  type Variety,
} from '@/domain/vocabulary';
import { ownedBy } from '@/server/features/members/tables';
import { among, carats, instant, keyArray, money } from '@/server/platform/columns';

import { LISTING_KEYWORDS } from './keywords';
import { LISTING_TRAITS, NAMED_LOCALITY, TRAITS_VERSION } from './traits';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const millimetres = () => numeric({ precision: 5, scale: 2, mode: 'number' });

const currencyDecimals = sql`case when ${among(sql`currency`, WHOLE_UNIT_CURRENCIES)} then 0 when ${among(sql`currency`, THREE_DECIMAL_CURRENCIES)} then 3 else 2 end`;

const ACTIVE = sql`status = 'active'`;

// An index tests its columns in order, so the cheap and telling ones come first.
// prettier-ignore
const SEARCHED = [
  'pieces', 'sellerId', 'publishedAt', 'species', 'market', 'colour', 'shape', 'clarity',
  'treatment', 'currency', 'variety', 'origin', 'certLab', 'namedLocality', 'carat', 'askingPrice',
  'askingPerCarat', 'longSideMm', 'shortSideMm', 'depthMm', 'id',
] as const;
type Searched = (typeof SEARCHED)[number];

const SORT_ORDERS: Record<string, Searched[]> = {
  date: ['publishedAt'],
  carat: ['carat'],
  price: ['currency', 'askingPrice'],
  price_per_carat: ['currency', 'askingPerCarat'],
};

// prettier-ignore
const COUNTED = [
  'species', 'carat', 'traits', 'currency', 'askingPrice', 'askingPerCarat', 'longSideMm',
  'shortSideMm',
] as const;

/** Active listings in one order, with all that a search asks, so that it need not read the table. */
function coveringIndex(
  name: string,
  table: Record<Searched | 'labGrown', ExtraConfigColumn>,
  order: Searched[],
) {
  const columns = [...new Set([...order, ...SEARCHED])].map((column) => table[column]);
  return index(name)
    .on(table.labGrown, ...columns)
    .where(ACTIVE);
}

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    sellerId: ownedBy(),
    status: text({ enum: LISTING_STATUSES }).notNull().default('draft'),
    pausedReason: text({ enum: PAUSE_REASONS }),
    species: text().$type<Species>(),
    variety: text().$type<Variety>(),
    shape: text().$type<Shape>(),
    carat: carats(),
    pieces: integer().notNull().default(1),
    lengthMm: millimetres(),
    widthMm: millimetres(),
    depthMm: millimetres(),
    // Sellers give length and width in either order.
    longSideMm: millimetres().generatedAlwaysAs(sql`greatest(length_mm, width_mm)`),
    shortSideMm: millimetres().generatedAlwaysAs(
      sql`length_mm + width_mm - greatest(length_mm, width_mm)`,
    ),
    colour: text().$type<Colour>(),
    clarity: text().$type<Clarity>(),
    treatment: text({ enum: TREATMENTS }).notNull().default('unknown'),
    treatmentNote: text(),
    origin: text(),
    locality: text(),
    namedLocality: text().$type<Locality>().generatedAlwaysAs(sql.raw(NAMED_LOCALITY)),
    labGrown: boolean().notNull().default(false),
    certLab: text().$type<Lab>(),
    certNumber: text(),
    certImageUrl: text(),
    price: money(),
    currency: text().notNull(),
    priceOnRequest: boolean().notNull().default(false),
    // Filters, sorts and statistics read only these two, so a price on request cannot leak.
    askingPrice: money().generatedAlwaysAs(sql`case when not price_on_request then price end`),
    askingPerCarat: numeric({ precision: 17, scale: 3, mode: 'number' }).generatedAlwaysAs(
      sql`case when not price_on_request then round(price / nullif(carat, 0), ${currencyDecimals}) end`,
    ),
    market: text(),
    stockNumber: text(),
    keywords: tsvector().generatedAlwaysAs(LISTING_KEYWORDS),
    traits: bytea().generatedAlwaysAs(LISTING_TRAITS),
    photos: keyArray(),
    publishedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    check('listings_status', among(table.status, LISTING_STATUSES)),
    check('listings_treatment', among(table.treatment, TREATMENTS)),
    check('listings_paused_reason', among(table.pausedReason, PAUSE_REASONS)),
    check('listings_paused_has_reason', sql`(status = 'paused') = (paused_reason is not null)`),
    check('listings_not_negative', sql`carat >= 0 and pieces >= 0 and price >= 0`),
    check(
      'listings_photo_limit',
      sql`cardinality(photos) <= ${sql.raw(String(LIMITS.listingPhotos))}`,
    ),
    check(
      'listings_complete_once_published',
      sql`status = 'draft' or (num_nulls(species, shape, carat, colour, clarity, market, published_at) = 0 and carat > 0 and pieces >= 1 and cardinality(photos) >= 1 and (price_on_request or coalesce(price, 0) > 0) and (cert_number is null or cert_lab is not null))`,
    ),
    uniqueIndex('listings_stock_number').on(table.sellerId, sql`lower(${table.stockNumber})`),
    index('listings_seller').on(table.sellerId, table.status, table.updatedAt, table.id),
    index('listings_seller_species').on(table.sellerId, table.species, table.carat).where(ACTIVE),
    index('listings_keywords').using('gin', table.keywords).where(ACTIVE),
    // Tiny, since equal entries are stored once. It counts the species when only one is chosen.
    index('listings_species').on(table.labGrown, table.species).where(ACTIVE),
    index(`listings_traits_${TRAITS_VERSION}`)
      .on(table.labGrown, ...COUNTED.map((column) => table[column]))
      .where(ACTIVE),
    coveringIndex('listings_by_species_size', table, ['species', 'longSideMm', 'shortSideMm']),
    // Most searches name one species, and would otherwise wade through all the others.
    ...Object.entries(SORT_ORDERS).flatMap(([name, order]) => [
      coveringIndex(`listings_by_${name}`, table, [...order, 'id']),
      coveringIndex(`listings_by_species_${name}`, table, ['species', ...order, 'id']),
    ]),
  ],
);

export type ListingRow = typeof listings.$inferSelect;
