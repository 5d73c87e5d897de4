import { keyOf, object } from '@/domain/validation';
import { applicationSchema, decisionSchema, REVIEW_LISTS } from '@/domain/verification';
import type { Feature } from '@/server/platform/feature';
import { parse, Refusal } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { decide, decisionMailer } from './decisions';
import { countWaiting, listOwnSubmissions, listReviews, presentSubmission } from './reading';
import { submitApplication, withdrawChange } from './submissions';

const listSchema = object({ list: keyOf(REVIEW_LISTS) });

export const reviews: Feature = {
  routes: [
    route('GET', '/verifications', 'profile', ({ ctx, caller, query }) =>
      listOwnSubmissions(ctx, caller.id, query),
    ),
    route('POST', '/verifications', 'profile', async ({ ctx, caller, body, language }) => {
      if (!caller.emailConfirmed) throw new Refusal(403, 'auth.refusals.email_unconfirmed');
      const application = parse(applicationSchema, body);
      return presentSubmission(await submitApplication(ctx, caller.id, application, language));
    }),
    route('DELETE', '/verifications/:id', 'profile', ({ ctx, caller, params }) =>
      withdrawChange(ctx, caller.id, params.id),
    ),

    route('GET', '/reviews', 'reviewer', ({ ctx, query }) =>
      listReviews(ctx, parse(listSchema, query).list, query),
    ),
    route('GET', '/reviews/counts', 'reviewer', ({ ctx }) => countWaiting(ctx)),
    route('POST', '/reviews/:id/decision', 'reviewer', ({ ctx, caller, params, body }) =>
      decide(ctx, caller.id, params.id, parse(decisionSchema, body)),
    ),
  ],
  workers: [decisionMailer],
};
