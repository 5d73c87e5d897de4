import { sql } from 'drizzle-orm';

import type { Profile, Subscription } from '@/domain/member';

import { profiles, type subscriptions } from './tables';

/** Selects a `Company` from a query that joins `profiles`. */
export const companyColumns = {
  id: profiles.id,
  companyName: profiles.companyName,
  companyType: profiles.companyType,
  country: profiles.country,
  verified: sql<boolean>`${profiles.verificationStatus} = 'approved'`,
};

export function presentProfile(row: typeof profiles.$inferSelect): Profile {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function presentSubscription(
  row: typeof subscriptions.$inferSelect,
  now: Date,
): Subscription {
  return {
    plan: row.plan,
    active: row.active && row.expiresAt > now,
    expiresAt: row.expiresAt.toISOString(),
  };
}
