import { createHash } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { IMPORT_LIMITS, wordKey, type ImportSettings, type WordChoice } from '@/domain/imports';
import type { Context } from '@/server/platform/context';

import { FAULT_HEADERS, headerKey } from './headers';
import type { StockTable } from './table';
import { importChoices } from './tables';

const REMEMBERED_LAYOUTS = 50;

/** The same for files with the same headers, and for the faulty rows downloaded from one. */
export function layoutOf({ name, headers }: StockTable, isOneOfSeveral: boolean): string {
  const ignored = ['', ...FAULT_HEADERS.map(headerKey)];
  const keys = headers.map(headerKey).filter((key) => !ignored.includes(key));
  // Sheets named Ruby and Sapphire may have the same headers, and no column for the species.
  const parts = [isOneOfSeveral ? name : '', ...keys.sort()];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

const latestOfEach = (words: WordChoice[]) =>
  [...new Map(words.map((choice) => [wordKey(choice), choice])).values()].slice(
    -IMPORT_LIMITS.rememberedWords,
  );

async function memoryOf(ctx: Context, sellerId: string) {
  const [memory] = await ctx.db
    .select()
    .from(importChoices)
    .where(eq(importChoices.sellerId, sellerId));
  return memory ?? { words: [], layouts: [] };
}

/** What the seller sent, over what they chose for this layout before. */
export async function recall(ctx: Context, sellerId: string, layout: string, sent: ImportSettings) {
  const { words, layouts } = await memoryOf(ctx, sellerId);
  const earlier = layouts.find((one) => one.layout === layout);
  const settings: ImportSettings = {
    defaults: { ...earlier?.defaults, ...sent.defaults },
    choices: {
      ...earlier?.choices,
      ...sent.choices,
      words: latestOfEach([...words, ...(sent.choices.words ?? [])]),
    },
  };
  return { settings, isRemembered: earlier !== undefined };
}

export async function remember(
  tx: Context,
  sellerId: string,
  layout: string,
  { defaults, choices: { words = [], ...choices } }: ImportSettings,
): Promise<void> {
  const others = (await memoryOf(tx, sellerId)).layouts.filter((one) => one.layout !== layout);
  const layouts = [...others, { layout, defaults, choices }].slice(-REMEMBERED_LAYOUTS);
  await tx.db
    .insert(importChoices)
    .values({ sellerId, words, layouts })
    .onConflictDoUpdate({ target: importChoices.sellerId, set: { words, layouts } });
}
