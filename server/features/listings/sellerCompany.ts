import { and, eq } from 'drizzle-orm';

import type { SellerCompany } from '@/domain/listing';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

/** Only a seller who has passed both reviews has a page. */
export async function readSellerCompany(ctx: Context, id: string): Promise<SellerCompany> {
  const { createdAt, ...company } = found(
    await ctx.db
      .select({
        ...companyColumns,
        specialties: profiles.specialties,
        createdAt: profiles.createdAt,
      })
      .from(profiles)
      .where(
        and(
          eq(profiles.id, id),
          eq(profiles.verificationStatus, 'approved'),
          eq(profiles.sellerStatus, 'approved'),
        ),
      ),
  );
  return { ...company, memberSince: createdAt.toISOString() };
}
