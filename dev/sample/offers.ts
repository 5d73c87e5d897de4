import { and, eq, isNotNull, lt } from 'drizzle-orm';

import { dayOf, daysAfter } from '@/domain/finder/deadline';
import type { Ending } from '@/domain/finder/lifecycle';
import type { ResponseStatus } from '@/domain/finder/statuses';
import type { RequirementFields } from '@/domain/finder/types';
import { endRequirement } from '@/server/features/finder/ending';
import { postRequirement } from '@/server/features/finder/posting';
import { requirements, type RequirementRow } from '@/server/features/finder/tables';
import { listings } from '@/server/features/listings/tables';
import { suits } from '@/server/features/matching/rule';
import { decide } from '@/server/features/offers/deciding';
import { respond, withdraw } from '@/server/features/offers/responding';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import type { Cast } from './members';
import type { Timeline } from './timeline';

/** With a price and a weight, it offers a stone that is not listed. */
type Reply = [
  seller: string,
  outcome: ResponseStatus,
  note: string,
  price?: number,
  carat?: number,
];

interface Story {
  buyer: string;
  daysAgo: number;
  openFor: number;
  wanted: Partial<RequirementFields>;
  replies?: Reply[];
  ending?: Ending;
}

// Companies go by the first word of their name. Maison is the sample buyer, and Kalu the seller.
// prettier-ignore
const STORIES: Story[] = [
  { buyer: 'Maison', daysAgo: 64, openFor: 30, ending: 'fulfilled',
    wanted: { species: 'ruby', shapes: ['oval', 'cushion'], caratMin: 1, caratMax: 2, budgetMax: 14_000 },
    replies: [['Silom', 'accepted', 'Can ship to Paris this week.'], ['Creekside', 'declined', '']] },
  { buyer: 'Maison', daysAgo: 48, openFor: 21,
    wanted: { species: 'tourmaline', varieties: ['paraiba'], shapes: ['pear'], caratMin: 4, caratMax: 6, origins: ['BR'] } },
  { buyer: 'Maison', daysAgo: 27, openFor: 45, ending: 'closed',
    wanted: { species: 'aquamarine', shapes: ['emerald'], caratMin: 8, caratMax: 12, budgetMax: 3500, currency: 'EUR' } },
  { buyer: 'Maison', daysAgo: 11, openFor: 14,
    wanted: { species: 'emerald', shapes: ['emerald', 'asscher'], caratMin: 1.5, caratMax: 3, treatments: ['none', 'oil'], budgetMax: 9000,
      notes: 'For an Art Deco style ring. Minor oil at most, and a clean table.' },
    replies: [['Johari', 'declined', 'Zambian, very clean.'], ['Halvorsen', 'withdrawn', 'In New York, ready to go.'],
      ['Esmeraldas', 'accepted', 'Recut in our own workshop. Seven days on memo.'], ['Creekside', 'sent', 'Price includes insured shipping from Dubai.']] },
  { buyer: 'Maison', daysAgo: 3, openFor: 21,
    wanted: { species: 'sapphire', colours: ['blue'], shapes: ['oval', 'cushion'], caratMin: 2, caratMax: 3.5, treatments: ['none'], origins: ['LK', 'MG'], budgetMin: 5000, budgetMax: 12_000,
      notes: 'Centre stone for a three-stone ring. Bright in evening light, no visible zoning. We would want it on memo for a week.' },
    replies: [['Beruwala', 'sent', 'Cut in-house from Ratnapura rough. Memo is fine.'], ['Kalu', 'sent', 'Holds its colour under warm light. I can send a video today.'],
      ['Silom', 'sent', 'Not listed yet: a cushion back from the lab on Friday. Unheated Ceylon, eye clean.', 9400, 3.08]] },
  { buyer: 'Maison', daysAgo: 0.4, openFor: 60,
    wanted: { species: 'spinel', varieties: ['cobalt'], shapes: ['cushion'], caratMin: 3, caratMax: 5, certLabs: ['ssef', 'gubelin', 'grs'], notes: 'For a collector. Top colour only.' } },
  { buyer: 'Larkspur', daysAgo: 19, openFor: 30,
    wanted: { species: 'sapphire', varieties: ['cornflower'], caratMin: 1, caratMax: 2, budgetMax: 2500 },
    replies: [['Kalu', 'declined', 'A little over your budget, but worth a look.']] },
  { buyer: 'Tamsin', daysAgo: 9, openFor: 30,
    wanted: { species: 'garnet', caratMin: 2, caratMax: 5, budgetMax: 1500 },
    replies: [['Kalu', 'withdrawn', 'Ready to ship from Colombo.']] },
  { buyer: 'Bauhinia', daysAgo: 2, openFor: 14,
    wanted: { species: 'ruby', varieties: ['pigeon_blood'], shapes: ['oval', 'cushion'], caratMin: 1.5, caratMax: 3, budgetMax: 45_000 },
    replies: [['Kalu', 'accepted', 'I am at the Hong Kong show next month and can bring it.']] },
  { buyer: 'Wren', daysAgo: 0.6, openFor: 10,
    wanted: { species: 'sapphire', varieties: ['padparadscha'], caratMin: 1, caratMax: 2.5, budgetMin: 3000, budgetMax: 9000, notes: 'More pink than orange, please.' } },
  { buyer: 'Saffron', daysAgo: 0.02, openFor: 30,
    wanted: { species: 'sapphire', varieties: ['cornflower'], shapes: ['cushion', 'oval'], caratMin: 2, caratMax: 4, origins: ['LK'], budgetMax: 10_000,
      notes: 'Replacing a chipped stone in an Edwardian cluster. Heated is fine.' } },
];

/** The seller's cheapest matching stone, a little under its asking price. */
async function offerFromStock(ctx: Context, sellerId: string, wanted: RequirementRow) {
  const priced = and(isNotNull(listings.askingPrice), lt(listings.publishedAt, ctx.now()));
  const [stone] = await ctx.db
    .select()
    .from(listings)
    .where(and(suits(ctx, wanted), eq(listings.sellerId, sellerId), eq(listings.pieces, 1), priced))
    .orderBy(listings.askingPrice)
    .limit(1);
  const price = (stone?.price ?? wanted.budgetMax ?? 0) * 0.95;
  return {
    listingId: stone?.id,
    offeredPrice: Number(price.toPrecision(2)),
    currency: (stone ?? wanted).currency,
  };
}

export async function seedOffers(timeline: Timeline, { buyers, sellers }: Cast): Promise<void> {
  const member = (name: string) =>
    found([...buyers, ...sellers].filter(({ companyName }) => companyName.startsWith(name)));

  for (const { daysAgo, openFor, replies = [], ending, ...story } of STORIES) {
    const buyer = member(story.buyer);
    const ctx = timeline.daysAgo(daysAgo);
    const deadline = daysAfter(dayOf(ctx.now()), openFor);
    const id = await postRequirement(ctx, buyer.id, { ...story.wanted, deadline });
    await timeline.runJobs();
    const wanted = found(await ctx.db.select().from(requirements).where(eq(requirements.id, id)));

    for (const [index, [name, outcome, note, offeredPrice, carat]] of replies.entries()) {
      const later = timeline.daysAgo(daysAgo - 0.9 * (index + 1));
      const seller = member(name);
      const offer = offeredPrice
        ? { offeredPrice, carat, currency: wanted.currency }
        : await offerFromStock(later, seller.id, wanted);
      const responseId = await respond(later, seller.id, id, { ...offer, note });
      if (outcome === 'withdrawn') await withdraw(later, seller.id, responseId);
      else if (outcome !== 'sent')
        await decide(later, buyer, responseId, { decision: outcome, version: 1 });
    }
    if (ending) await endRequirement(timeline.daysAgo(daysAgo - 6), buyer.id, id, ending);
  }
}
