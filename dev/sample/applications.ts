import type { Profile } from '@/domain/member';
import type { Identity, ProfileInput } from '@/domain/profile';
import type { Application, ApplicationKind } from '@/domain/verification';
import { countryName } from '@/domain/vocabulary';
import { editProfile, saveProfile } from '@/server/features/account/profile';
import { users } from '@/server/features/members/tables';
import { decide } from '@/server/features/reviews/decisions';
import { fileClaim, submitApplication } from '@/server/features/reviews/submissions';
import { storeUpload } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import type { Cast } from './members';
import { specimenDocument } from './specimen';
import type { Timeline } from './timeline';

const TITLES = { business: 'Certificate of Registration', seller: 'Gem Dealer’s Licence' };

async function paperOf(ctx: Context, member: Profile, kind: ApplicationKind): Promise<string> {
  const image = await specimenDocument(TITLES[kind], [
    ['Company', member.companyName],
    ['Country', countryName(member.country, 'en')],
    ['Director', member.displayName],
    ['Number', `SAMPLE-${member.phone.slice(-4)}`],
    ['Activity', 'Trade in gems and jewellery'],
  ]);
  return storeUpload(ctx, member.id, 'verification', image);
}

async function apply(ctx: Context, member: Profile, application: Omit<Application, 'fileUrl'>) {
  const fileUrl = await paperOf(ctx, member, application.kind);
  return submitApplication(ctx, member.id, { ...application, fileUrl }, 'en');
}

async function newcomer(ctx: Context, email: string, profile: ProfileInput): Promise<Profile> {
  const createdAt = ctx.now();
  const { id } = found(
    await ctx.db
      .insert(users)
      .values({ email, emailConfirmedAt: createdAt, createdAt })
      .returning(),
  );
  return saveProfile(ctx, id, profile, 'en');
}

async function rename(ctx: Context, member: Profile, identity: Partial<Identity>) {
  const fileUrl = await paperOf(ctx, { ...member, ...identity }, 'business');
  await editProfile(ctx, member.id, { ...identity, fileUrl }, 'en');
}

/** The papers behind the approvals that the test logins start with. */
async function seedPastApprovals({ daysAgo }: Timeline, cast: Cast): Promise<void> {
  const approvals = [
    ['seller', 'business', 299],
    ['buyer', 'business', 298],
    ['seller', 'seller', 297],
    ['unpaid', 'business', 2],
  ] as const;
  for (const [login, kind, days] of approvals) {
    const [ctx, member] = [daysAgo(days + 0.6), cast.login(login)];
    const { id } = await fileClaim(ctx, {
      kind,
      profileId: member.id,
      companyName: member.companyName,
      country: member.country,
      fileUrl: await paperOf(ctx, member, kind),
      reference: null,
      language: 'en',
    });
    await decide(daysAgo(days), cast.login('reviewer').id, id, { decision: 'approved' });
  }
}

/** A review queue with one of everything. */
export async function seedApplications(timeline: Timeline, cast: Cast): Promise<void> {
  const { daysAgo } = timeline;
  const buyer = (name: string) => found(cast.buyers.filter((one) => one.companyName === name));
  await seedPastApprovals(timeline, cast);

  await apply(daysAgo(2.7), cast.login('pending'), {
    kind: 'business',
    reference: 'Jonas Brandt, Nahetal Edelsteine',
  });

  const cutter = await newcomer(daysAgo(6), 'office@ranohiralapidary.example', {
    displayName: 'Tiana Rakoto',
    companyName: 'Ranohira Lapidary',
    companyType: 'manufacturer',
    country: 'MG',
    phone: '+442079460201',
  });
  const firstTry = await apply(daysAgo(5.8), cutter, { kind: 'business' });
  await decide(daysAgo(5.1), cast.login('reviewer').id, firstTry.id, {
    decision: 'rejected',
    reason: 'The document has expired. Send a current one.',
  });
  await apply(daysAgo(1.2), cutter, { kind: 'business' });

  await rename(daysAgo(0.4), buyer('Tamsin Roe Studio'), { companyName: 'Roe & Daughter' });
  await apply(daysAgo(0.9), buyer('Jade Gate Sourcing'), {
    kind: 'seller',
    reference: 'Winnie Lau, Harbour Loupe Trading',
    specialties: ['jadeite', 'spinel'],
    markets: ['HK', 'CN', 'SG'],
  });
}
