import { addYears } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';

import type { Profile } from '@/domain/member';
import { foldText } from '@/domain/text';
import { hashPassword } from '@/server/features/auth/passwords';
import { recordInvoice } from '@/server/features/billing/recording';
import { presentProfile } from '@/server/features/members/present';
import { profiles, subscriptions, users } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { COMPANIES, type SampleCompany } from './companies';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD, type SampleLogin } from './logins';
import type { Timeline } from './timeline';

export type SampleMember = Profile & Pick<SampleCompany, 'login' | 'sells'>;

export interface Cast {
  /** The verified, paying members: first those who sell, then those who only buy. */
  sellers: SampleMember[];
  buyers: SampleMember[];
  login(role: SampleLogin): SampleMember;
}

const emailOf = ({ login, companyName }: SampleCompany) =>
  login ? SAMPLE_LOGINS[login] : `office@${foldText(companyName).replace(/\W+/g, '')}.example`;

const isPaying = ({ login }: Pick<SampleCompany, 'login'>) =>
  login !== 'pending' && login !== 'unpaid';

async function enrol(
  ctx: Context,
  company: SampleCompany,
  passwordHash: string,
  paidUntil: Date,
): Promise<SampleMember> {
  const { login, sells, ...identity } = company;
  const createdAt = ctx.now();
  const { id } = found(
    await ctx.db
      .insert(users)
      .values({ email: emailOf(company), passwordHash, emailConfirmedAt: createdAt, createdAt })
      .returning(),
  );
  const profile = await ctx.db
    .insert(profiles)
    .values({
      ...identity,
      id,
      createdAt,
      // From the range that the United Kingdom keeps for fiction.
      phone: `+442079460${100 + COMPANIES.indexOf(company)}`,
      verificationStatus: login === 'pending' ? 'pending' : 'approved',
      isReviewer: login === 'reviewer',
      ...(sells && {
        sellerStatus: 'approved',
        activeRole: 'seller',
        specialties: sells.species,
        markets: ['US', 'FR', 'GB', 'HK'],
      }),
    })
    .returning();
  if (isPaying(company)) await recordInvoice(ctx, id, sells ? 'pro' : 'buyer', paidUntil);
  return { ...presentProfile(found(profile)), login, sells };
}

export async function seedMembers(timeline: Timeline): Promise<Cast> {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const paidUntil = addYears(timeline.daysAgo(0).now(), 1);
  const members: SampleMember[] = [];
  for (const company of COMPANIES) {
    members.push(
      await enrol(timeline.daysAgo(isPaying(company) ? 300 : 3), company, passwordHash, paidUntil),
    );
  }
  const trading = members.filter((member) => isPaying(member) && !member.isReviewer);
  return {
    sellers: trading.filter(({ sells }) => sells),
    buyers: trading.filter(({ sells }) => !sells),
    login: (role) => found(members.filter(({ login }) => login === role)),
  };
}

/** Runs before the server starts, so that no sample plan lapses however long dev was left. */
export async function keepPlansCurrent(ctx: Context): Promise<void> {
  const emails = COMPANIES.filter(isPaying).map(emailOf);
  const paying = await ctx.db
    .select({ id: users.id, plan: subscriptions.plan })
    .from(users)
    .innerJoin(subscriptions, eq(subscriptions.profileId, users.id))
    .where(and(eq(subscriptions.active, true), inArray(users.email, emails)));
  for (const { id, plan } of paying) await recordInvoice(ctx, id, plan, addYears(ctx.now(), 1));
}
