import type { Sort } from '@/domain/search/filters';
import { parseSearch } from '@/domain/search/parser';
import { saveSearch } from '@/server/features/search/savedSearches';

import type { SampleLogin } from './logins';
import type { Cast } from './members';
import type { Timeline } from './timeline';

// prettier-ignore
const SEARCHES: [SampleLogin, name: string, typed: string, Sort, daysAgo: number][] = [
  ['buyer', 'Tsavorite pairs for earrings', 'pair tsavorite', 'carat_desc', 3],
  ['buyer', 'Bridal centre stones', '1-2ct D-F VS+ GIA diamond', 'price_asc', 60],
  ['buyer', 'Unheated Ceylon sapphires', 'NH ceylon sapphire 1.5ct+', 'newest', 60],
  ['seller', 'Mozambique rubies on the market', 'moz ruby 1ct+', 'price_per_carat_asc', 21],
];

export async function seedSavedSearches(timeline: Timeline, cast: Cast): Promise<void> {
  for (const [login, name, typed, sort, daysAgo] of SEARCHES) {
    const search = { name, sort, filters: parseSearch(typed) };
    await saveSearch(timeline.daysAgo(daysAgo), cast.login(login).id, search);
  }
}
