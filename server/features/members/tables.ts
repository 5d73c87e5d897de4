import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import {
  COMPANY_TYPES,
  PLANS,
  ROLES,
  SELLER_STATUSES,
  VERIFICATION_STATUSES,
} from '@/domain/member';
import type { Species } from '@/domain/vocabulary';
import { among, instant, keyArray } from '@/server/platform/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique('users_email'),
  passwordHash: text(),
  emailConfirmedAt: instant(),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
    companyName: text().notNull(),
    companyType: text({ enum: COMPANY_TYPES }).notNull(),
    country: text().notNull(),
    phone: text().notNull(),
    phoneConfirmed: boolean().notNull().default(false),
    verificationStatus: text({ enum: VERIFICATION_STATUSES }).notNull().default('pending'),
    rejectionReason: text(),
    sellerStatus: text({ enum: SELLER_STATUSES }).notNull().default('none'),
    isReviewer: boolean().notNull().default(false),
    activeRole: text({ enum: ROLES }).notNull().default('buyer'),
    specialties: keyArray<Species>(),
    markets: keyArray(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('profiles_company_type', among(table.companyType, COMPANY_TYPES)),
    check('profiles_verification_status', among(table.verificationStatus, VERIFICATION_STATUSES)),
    check('profiles_seller_status', among(table.sellerStatus, SELLER_STATUSES)),
    check('profiles_active_role', among(table.activeRole, ROLES)),
    check('profiles_country', sql`${table.country} ~ '^[A-Z]{2}$'`),
    index('profiles_company_name').on(sql`lower(${table.companyName})`),
  ],
);

/** A column for the member whose record this is. The record goes when they do. */
export const ownedBy = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const subscriptions = pgTable(
  'subscriptions',
  {
    profileId: ownedBy().primaryKey(),
    plan: text({ enum: PLANS }).notNull(),
    /** Cleared by a job soon after `expiresAt`. Gates also read the clock, so they never wait. */
    active: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    check('subscriptions_plan', among(table.plan, PLANS)),
    index('subscriptions_due')
      .on(table.expiresAt)
      .where(sql`${table.active}`),
  ],
);
