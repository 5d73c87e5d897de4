import { and, eq } from 'drizzle-orm';

import type { Block } from '@/domain/chat';
import { companyColumns } from '@/server/features/members/present';
import { accessChanged } from '@/server/features/members/sessions';
import { profiles } from '@/server/features/members/tables';
import type { Feature } from '@/server/platform/feature';
import { newestFirst } from '@/server/platform/paging';
import { found, Refusal } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { blocks } from './tables';

export const blocking: Feature = {
  routes: [
    route('GET', '/blocks', 'profile', async ({ ctx, caller, query }) => {
      const page = newestFirst(query, blocks.createdAt, blocks.blockedId);
      const rows = await ctx.db
        .select({ company: companyColumns, createdAt: blocks.createdAt })
        .from(blocks)
        .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
        .where(and(eq(blocks.blockerId, caller.id), page.where))
        .orderBy(...page.orderBy)
        .limit(page.fetch);
      return page.toPage(
        rows,
        ({ company, createdAt }) => [createdAt, company.id],
        ({ company, createdAt }): Block => ({ company, createdAt: createdAt.toISOString() }),
      );
    }),
    route('PUT', '/blocks/:memberId', 'member', async ({ ctx, caller, params: { memberId } }) => {
      if (memberId === caller.id) throw new Refusal(400, 'chat.refusals.block_self');
      found(
        await ctx.db.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, memberId)),
      );
      await ctx.db
        .insert(blocks)
        .values({ blockerId: caller.id, blockedId: memberId, createdAt: ctx.now() })
        .onConflictDoNothing();
    }),
    route('DELETE', '/blocks/:memberId', 'profile', async ({ ctx, caller, params }) => {
      const [lifted] = await ctx.db
        .delete(blocks)
        .where(and(eq(blocks.blockerId, caller.id), eq(blocks.blockedId, params.memberId)))
        .returning({ memberId: blocks.blockedId });
      // Their open threads would otherwise stay without a composer.
      if (lifted) await accessChanged.send(ctx, lifted);
    }),
  ],
};
