import {
  demandSchema,
  exportFileName,
  exportSchema,
  periodSchema,
  scopeSchema,
} from '@/domain/analytics';
import { sendCsv } from '@/server/platform/csv';
import type { Feature } from '@/server/platform/feature';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { readAudience } from './audience';
import { readDemand } from './demand';
import { exportRows } from './exporting';
import { readInsights } from './insights';
import { readPerformance } from './performance';
import { periodOf } from './period';
import { rankStones } from './ranking';
import { readStoneReport } from './stoneReport';
import { listWanted, readAwaitingOffers } from './wanted';

export const analytics: Feature = {
  routes: [
    route('GET', '/analytics', 'seller', ({ ctx, caller, query }) =>
      readPerformance(ctx, caller.id, parse(scopeSchema, query)),
    ),
    route('GET', '/analytics/audience', 'seller', ({ ctx, caller, query }) =>
      readAudience(ctx, caller.id, periodOf(ctx, parse(periodSchema, query).days)),
    ),
    route('GET', '/analytics/insights', 'seller', ({ ctx, caller }) =>
      readInsights(ctx, caller.id),
    ),
    route('GET', '/analytics/awaiting', 'seller', ({ ctx, caller }) =>
      readAwaitingOffers(ctx, caller.profile),
    ),
    route('GET', '/analytics/listings', 'seller', ({ ctx, caller, query, language }) =>
      rankStones(ctx, caller.id, query, language),
    ),
    route('GET', '/analytics/listings/:id', 'seller', ({ ctx, caller, params }) =>
      readStoneReport(ctx, caller.id, params.id),
    ),
    route('GET', '/analytics/demand', 'seller', ({ ctx, caller, query }) =>
      readDemand(ctx, caller.profile, parse(demandSchema, query)),
    ),
    route('GET', '/analytics/requirements', 'seller', ({ ctx, caller, query }) =>
      listWanted(ctx, caller.profile, query),
    ),
    route('GET', '/analytics/export', 'seller', async (call) => {
      const { ctx, caller, language, query, response } = call;
      const wanted = parse(exportSchema, query);
      const rows = await exportRows(ctx, caller.id, wanted, language);
      sendCsv(response, exportFileName(wanted), rows);
    }),
  ],
};
