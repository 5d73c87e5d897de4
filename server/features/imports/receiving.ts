import { importSettingsSchema } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import type { Context } from '@/server/platform/context';
import { readFileForm } from '@/server/platform/multipart';
import { defineRateLimit } from '@/server/platform/rateLimit';
import { parse } from '@/server/platform/refusal';
import type { Call } from '@/server/platform/route';

import { planImport } from './planning';
import { progressFor } from './progress';
import { layoutOf, recall } from './remembering';
import { readSheets } from './sheets';
import { StockFile } from './stockFile';
import { storedStock } from './storedStock';
import { findTable } from './table';

const fileReadings = defineRateLimit('stock-files', { tries: 600, minutes: 10 });

/** Opens the stock file of a request. It holds costs and suppliers, so it is never stored. */
export async function receiveFile(call: Call<'seller', never>) {
  const { ctx, caller } = call;
  await fileReadings.spend(ctx, caller.id);
  const { bytes, fields } = await readFileForm(call, LIMITS.stockFileMegabytes);
  const sent = parse(importSettingsSchema, fields);
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  const table = findTable(sheets, sent.choices.sheet);
  sent.choices.sheet = table.name;

  const layout = layoutOf(table, sheets.length > 1);
  const { settings, isRemembered } = await recall(ctx, caller.id, layout, sent);
  const file = new StockFile(table, settings);
  const report = progressFor(ctx, caller.id);

  /** A write is seen through. Other work stops when nobody waits for it any longer. */
  async function plan(within: Context, { writes = false } = {}) {
    const stock = await storedStock(within, caller.id, { lock: writes });
    return planImport(file, { stock, homeMarket: caller.profile.country }, (...progress) => {
      if (!writes && call.response.destroyed) throw new Error('The caller has gone.');
      report(...progress);
    });
  }

  return { file, layout, isRemembered, report, plan, sheets: sheets.map(({ name }) => name) };
}

export type ReceivedFile = Awaited<ReturnType<typeof receiveFile>>;
