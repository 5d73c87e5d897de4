import { eq } from 'drizzle-orm';

import { ENDINGS } from '@/domain/finder/lifecycle';
import type { Requirement } from '@/domain/finder/types';
import { keyOf, object } from '@/domain/validation';
import type { Context } from '@/server/platform/context';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { defineRateLimit } from '@/server/platform/rateLimit';
import { found, parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { endRequirement, expireRequirements } from './ending';
import { postRequirement } from './posting';
import { presentRequirement, selectRequirements } from './reading';
import { requirements } from './tables';

// Each post may notify thousands, and closing one makes room for the next.
const posts = defineRateLimit('requirement-posts', { tries: 200, minutes: 60 });

const endingSchema = object({ status: keyOf(ENDINGS).required() });

async function readRequirement(ctx: Context, id: string): Promise<Requirement> {
  const rows = await selectRequirements(ctx).where(eq(requirements.id, id));
  return presentRequirement(found(rows), ctx.now());
}

export const finder: Feature = {
  routes: [
    route('POST', '/requirements', 'member', async ({ ctx, caller, body }) => {
      await posts.spend(ctx, caller.id);
      return readRequirement(ctx, await postRequirement(ctx, caller.id, body));
    }),
    route('PATCH', '/requirements/:id', 'member', async ({ ctx, caller, params, body }) => {
      await endRequirement(ctx, caller.id, params.id, parse(endingSchema, body).status);
      return readRequirement(ctx, params.id);
    }),
  ],
  // Hourly, since every hour is midnight for some buyers.
  workers: [recurring('expire-requirements', '1 * * * *', expireRequirements)],
};
