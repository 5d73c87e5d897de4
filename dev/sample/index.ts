import { sql } from 'drizzle-orm';

import type { Services } from '@/server/platform/context';

import { topUpActivity } from './activity';
import { seedApplications } from './applications';
import { seedConversations } from './conversations';
import { keepPlansCurrent, seedMembers } from './members';
import { seedReports } from './reports';
import { seedRequirements } from './requirements';
import { seedSavedSearches } from './savedSearches';
import { seedStock } from './stock';
import { withTimeline } from './timeline';

const STEPS = [
  seedStock,
  seedApplications,
  seedRequirements,
  seedConversations,
  seedSavedSearches,
  seedReports,
];

export function seedSample(services: Services): Promise<void> {
  return withTimeline(services, async (timeline) => {
    const cast = await seedMembers(timeline);
    for (const step of STEPS) {
      await step(timeline, cast);
      await timeline.runJobs();
    }
  });
}

/** Brings the sample up to today, at every start. */
export function topUpSample(services: Services): Promise<void> {
  return withTimeline(services, async (timeline) => {
    await keepPlansCurrent(timeline.daysAgo(0));
    await topUpActivity(timeline);
    await timeline.daysAgo(0).db.execute(sql`analyze`);
  });
}
