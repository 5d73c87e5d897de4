import { eq } from 'drizzle-orm';

import type { Language } from '@/domain/language';
import type { Profile, Role } from '@/domain/member';
import { readPhone } from '@/domain/phone';
import { isSameIdentity, profileSchema } from '@/domain/profile';
import { presentProfile } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import { changeIdentity } from '@/server/features/reviews/identity';
import { lockProfile } from '@/server/features/reviews/submissions';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, parse, Refusal } from '@/server/platform/refusal';

function readProfile(input: object) {
  const { phone, ...fields } = parse(profileSchema, input);
  return { ...fields, phone: readPhone(phone, fields.country) ?? phone };
}

async function update(
  ctx: Context,
  id: string,
  changes: Partial<typeof profiles.$inferInsert>,
): Promise<Profile> {
  const rows = await ctx.db.update(profiles).set(changes).where(eq(profiles.id, id)).returning();
  return presentProfile(found(rows));
}

export function editProfile(
  ctx: Context,
  id: string,
  changes: object,
  language: Language,
): Promise<Profile> {
  return transaction(ctx, async (tx) => {
    const current = await lockProfile(tx, id);
    const { companyName, country, fileUrl, ...fields } = readProfile({ ...current, ...changes });
    if (!isSameIdentity(current, { companyName, country }))
      await changeIdentity(tx, current, { companyName, country, fileUrl, language });
    const phoneConfirmed = current.phoneConfirmed && fields.phone === current.phone;
    return update(tx, id, { ...fields, phoneConfirmed });
  });
}

/** Onboarding makes the profile, as pending. Sent again, it is an edit. */
export async function saveProfile(
  ctx: Context,
  id: string,
  input: object,
  language: Language,
): Promise<Profile> {
  const { fileUrl, ...fields } = readProfile(input);
  const [created] = await ctx.db
    .insert(profiles)
    .values({ ...fields, id, createdAt: ctx.now() })
    .onConflictDoNothing()
    .returning();
  return created ? presentProfile(created) : editProfile(ctx, id, input, language);
}

export function switchRole(ctx: Context, profile: Profile, activeRole: Role): Promise<Profile> {
  if (activeRole === 'seller' && profile.sellerStatus !== 'approved')
    throw new Refusal(403, 'refusals.seller_approval_required');
  return update(ctx, profile.id, { activeRole });
}
