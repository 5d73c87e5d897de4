import { eq } from 'drizzle-orm';

import type { RequirementStatus } from '@/domain/finder/statuses';
import type { Requirement } from '@/domain/finder/types';
import type { Company } from '@/domain/member';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';

import { requirements, type RequirementRow } from './tables';

/** Selects what `presentRequirement` needs, from a query that joins the buyer's profile. */
export const requirementColumns = { row: requirements, buyer: companyColumns };

export function selectRequirements(ctx: Context) {
  return ctx.db
    .select(requirementColumns)
    .from(requirements)
    .innerJoin(profiles, eq(profiles.id, requirements.buyerId));
}

/** The status by the clock, whether or not the expiry job has run yet. */
export function statusAt(now: Date, { status, closesAt }: RequirementRow): RequirementStatus {
  return status === 'open' && closesAt <= now ? 'expired' : status;
}

export function presentRequirement(
  { row, buyer }: { row: RequirementRow; buyer: Company },
  now: Date,
): Requirement {
  return {
    ...row,
    buyer,
    status: statusAt(now, row),
    closesAt: row.closesAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
