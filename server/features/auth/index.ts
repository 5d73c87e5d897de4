import { eq } from 'drizzle-orm';

import { signInSchema } from '@/domain/credentials';
import { endSession, openSession } from '@/server/features/members/sessions';
import { users } from '@/server/features/members/tables';
import type { Feature } from '@/server/platform/feature';
import { defineRateLimit } from '@/server/platform/rateLimit';
import { parse, Refusal } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { passwordMatches } from './passwords';

const failedSignIns = defineRateLimit('sign-in', { tries: 10, minutes: 15 });

export const auth: Feature = {
  routes: [
    route('POST', '/auth/login', 'public', async ({ ctx, body }) => {
      const { email, password } = parse(signInSchema, body);
      await failedSignIns.spend(ctx, email);
      const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
      const matches = await passwordMatches(user?.passwordHash, password);
      if (!user || !matches) throw new Refusal(401, 'auth.refusals.wrong_credentials');
      await failedSignIns.refund(ctx, email);
      return { token: await openSession(ctx, user.id) };
    }),
    route('POST', '/auth/logout', 'account', ({ ctx, caller }) => endSession(ctx, caller)),
  ],
};
