import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { differenceInMinutes } from 'date-fns';
import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';

import type { Role } from '@/domain/member';
import type { Species } from '@/domain/vocabulary';
import { openListingThread } from '@/server/features/chat/opening';
import { markRead, postMessage } from '@/server/features/chat/posting';
import { threads } from '@/server/features/chat/tables';
import { listings, type ListingRow } from '@/server/features/listings/tables';
import { prepareImage } from '@/server/features/uploads/images';
import { fileKey, storeUpload } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';
import { word } from '@/server/platform/wording';

import { AFTER_ACCEPTING, SCRIPTS, type Line, type Particulars } from './conversationScripts';
import type { Cast, SampleMember } from './members';
import type { Timeline } from './timeline';

const MINUTES_A_DAY = 1440;

type Pair = Record<Role, SampleMember>;

/** Buyer, seller, species, script, days since its last line, and whether that line has been read. */
const CONVERSATIONS: [string, string, Species, keyof typeof SCRIPTS, number, boolean][] = [
  ['Maison Verlaine', 'Kalu Valley', 'sapphire', 'haggle', 0.02, false],
  ['Maison Verlaine', 'Johari', 'emerald', 'pair', 0.2, false],
  ['Maison Verlaine', 'Silom Lantern', 'ruby', 'memo', 1.3, true],
  ['Maison Verlaine', 'Nahetal', 'tourmaline', 'enquiry', 2.1, false],
  ['Maison Verlaine', 'Meru Ridge', 'tanzanite', 'deal', 9, true],
  ['Wren & Alder', 'Kalu Valley', 'ruby', 'enquiry', 0.1, false],
  ['Jade Gate', 'Kalu Valley', 'alexandrite', 'memo', 0.6, false],
  ['Saffron Hill', 'Kalu Valley', 'garnet', 'deal', 4, true],
  ['Kalu Valley', 'Beruwala', 'spinel', 'pair', 6, true],
];

async function latestCertified(ctx: Context, sellerId: string, species: Species) {
  return found(
    await ctx.db
      .select()
      .from(listings)
      .where(
        and(
          eq(listings.sellerId, sellerId),
          eq(listings.species, species),
          eq(listings.status, 'active'),
          eq(listings.pieces, 1),
          eq(listings.labGrown, false),
          lt(listings.publishedAt, ctx.now()),
          isNotNull(listings.askingPrice),
          isNotNull(listings.certLab),
        ),
      )
      .orderBy(desc(listings.publishedAt))
      .limit(1),
  );
}

function particularsOf(stone: ListingRow, { buyer, seller }: Pair): Particulars {
  const firstName = ({ displayName }: SampleMember) => displayName.replace(/ .*/, '');
  const money = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: stone.currency,
    maximumSignificantDigits: 3,
  });
  return {
    buyer: firstName(buyer),
    seller: firstName(seller),
    stone: `${stone.carat?.toFixed(2)} ct ${stone.species}`,
    size: `${stone.lengthMm} × ${stone.widthMm} mm`,
    report: word('en', `vocabulary.certLab.${stone.certLab ?? 'gia'}`),
    price: (share) => money.format((stone.price ?? 0) * share),
  };
}

/** A copy of the stone's last picture, as its seller would send it. */
async function photoOf(ctx: Context, { photos, sellerId }: ListingRow): Promise<string> {
  const original = await ctx.files.read(fileKey(path.basename(photos.at(-1) ?? ''), 'full'));
  return storeUpload(ctx, sellerId, 'message', await prepareImage(await buffer(original)));
}

const daysTaken = (lines: Line[]) =>
  lines.reduce((sum, [, minutes]) => sum + minutes, 0) / MINUTES_A_DAY;

/** Posts the lines so that the last is `quietDays` old. Each member has read all before their own. */
async function converse(
  timeline: Timeline,
  { id: threadId, ...memberIds }: Record<'id' | Role, string>,
  lines: Line[],
  { quietDays, isRead, stone }: { quietDays: number; isRead: boolean; stone?: ListingRow },
) {
  let days = quietDays + daysTaken(lines);
  const readAll = (memberId: string) =>
    markRead(timeline.daysAgo(days), memberId, { threadId, seq: lines.length });

  for (const [from, minutes, text, photo] of lines) {
    days -= minutes / MINUTES_A_DAY;
    const ctx = timeline.daysAgo(days);
    const photoUrl = photo && stone && (await photoOf(ctx, stone));
    await readAll(memberIds[from]);
    await postMessage(ctx, memberIds[from], { threadId, clientId: randomUUID(), text, photoUrl });
  }
  if (isRead) await Promise.all(Object.values(memberIds).map(readAll));
}

/** The threads that accepted Gem Finder responses have already opened. */
async function followUpAcceptances(timeline: Timeline) {
  const today = timeline.daysAgo(0);
  for (const { id, buyerId, sellerId, createdAt } of await today.db.select().from(threads)) {
    const age = differenceInMinutes(today.now(), createdAt) / MINUTES_A_DAY;
    const quietDays = age - daysTaken(AFTER_ACCEPTING);
    if (buyerId && sellerId && quietDays > 0)
      await converse(timeline, { id, buyer: buyerId, seller: sellerId }, AFTER_ACCEPTING, {
        quietDays,
        isRead: true,
      });
  }
}

export async function seedConversations(timeline: Timeline, cast: Cast): Promise<void> {
  const members = [...cast.buyers, ...cast.sellers];
  const named = (name: string) =>
    found(members.filter(({ companyName }) => companyName.startsWith(name)));
  await followUpAcceptances(timeline);

  for (const [buyerName, sellerName, species, script, quietDays, isRead] of CONVERSATIONS) {
    const [buyer, seller] = [named(buyerName), named(sellerName)];
    const before = timeline.daysAgo(quietDays + 2);
    const stone = await latestCertified(before, seller.id, species);
    const id = await openListingThread(before, buyer.id, stone.id);
    const lines = SCRIPTS[script](particularsOf(stone, { buyer, seller }));
    await converse(timeline, { id, buyer: buyer.id, seller: seller.id }, lines, {
      quietDays,
      isRead,
      stone,
    });
  }
}
