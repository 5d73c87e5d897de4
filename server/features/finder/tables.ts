import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { REQUIREMENT_STATUSES } from '@/domain/finder/statuses';
import type { Clarity, Colour, Lab, Shape, Species, Treatment, Variety } from '@/domain/vocabulary';
import { ownedBy } from '@/server/features/members/tables';
import { among, carats, instant, keyArray, money } from '@/server/platform/columns';

export const requirements = pgTable(
  'requirements',
  {
    id: uuid().primaryKey().defaultRandom(),
    buyerId: ownedBy(),
    status: text({ enum: REQUIREMENT_STATUSES }).notNull().default('open'),
    species: text().$type<Species>().notNull(),
    varieties: keyArray<Variety>(),
    shapes: keyArray<Shape>(),
    caratMin: carats().notNull(),
    caratMax: carats().notNull(),
    colours: keyArray<Colour>(),
    clarities: keyArray<Clarity>(),
    treatments: keyArray<Treatment>(),
    origins: keyArray(),
    certLabs: keyArray<Lab>(),
    markets: keyArray(),
    labGrown: boolean().notNull().default(false),
    quantity: integer().notNull().default(1),
    budgetMin: money(),
    budgetMax: money(),
    currency: text().notNull(),
    deadline: date().notNull(),
    timeZone: text().notNull(),
    /** The moment when the deadline's day ends in the buyer's time zone. */
    closesAt: instant().notNull(),
    notes: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('requirements_status', among(table.status, REQUIREMENT_STATUSES)),
    check('requirements_carat_order', sql`carat_min <= carat_max`),
    check('requirements_budget_order', sql`budget_min <= budget_max`),
    check('requirements_quantity', sql`quantity >= 1`),
    index('requirements_buyer').on(table.buyerId, table.createdAt, table.id),
    index('requirements_open')
      .on(table.species, table.caratMin, table.caratMax)
      .where(sql`status = 'open'`),
    index('requirements_open_newest')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
  ],
);

export type RequirementRow = typeof requirements.$inferSelect;
