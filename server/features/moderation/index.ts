import { reportSchema, rulingSchema } from '@/domain/report';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { defineRateLimit } from '@/server/platform/rateLimit';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { fileReport } from './filing';
import { listReports } from './queue';
import { decideReport, liftReport, releaseReapproved } from './rulings';

const filings = defineRateLimit('reports', { tries: 30, minutes: 60 });

export const moderation: Feature = {
  routes: [
    route('POST', '/reports', 'member', async ({ ctx, caller, body }) => {
      const input = parse(reportSchema, body);
      await filings.spend(ctx, caller.id);
      return fileReport(ctx, caller.id, input);
    }),
    route('GET', '/reports', 'reviewer', ({ ctx, caller, query }) =>
      listReports(ctx, caller.id, query),
    ),
    route('POST', '/reports/:id/decision', 'reviewer', ({ ctx, caller, params, body }) =>
      decideReport(ctx, caller.id, params.id, parse(rulingSchema, body)),
    ),
    route('POST', '/reports/:id/lift', 'reviewer', ({ ctx, caller, params }) =>
      liftReport(ctx, caller.id, params.id),
    ),
  ],
  workers: [recurring('release-reapproved', '* * * * *', releaseReapproved)],
};
