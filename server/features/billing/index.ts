import { object, text } from '@/domain/validation';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { defineRateLimit } from '@/server/platform/rateLimit';
import { parse, Refusal } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { recordStorePurchase } from './recording';
import { settleLapses } from './standing';

const syncSchema = object({ receipt: text(100_000).required() });
const syncs = defineRateLimit('subscription-syncs', { tries: 120, minutes: 60 });

export const billing: Feature = {
  routes: [
    route('GET', '/support', 'public', async ({ ctx }) => ({ email: ctx.settings.supportEmail })),
    route('POST', '/subscription/sync', 'profile', async ({ ctx, caller, body }) => {
      const { receipt } = parse(syncSchema, body);
      if (!ctx.receipts) throw new Refusal(400, 'billing.refusals.no_store');
      await syncs.spend(ctx, caller.id);
      const purchase = await ctx.receipts.verify(receipt);
      if (!purchase) throw new Refusal(400, 'billing.refusals.bad_receipt');
      return recordStorePurchase(ctx, caller.id, purchase);
    }),
  ],
  workers: [recurring('settle-lapses', '* * * * *', settleLapses)],
};
