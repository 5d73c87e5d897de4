import { searchNameSchema, sortSchema } from '@/domain/search/savedSearch';
import { mixed, object } from '@/domain/validation';
import type { Page } from '@/domain/wire';
import type { Feature } from '@/server/platform/feature';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { searchCounts } from './counts';
import { searchPage } from './page';
import { relaxationsOf } from './relaxations';
import { qSchema, readFilters } from './request';
import { changeSearch, deleteSearch, savedSearchesOf, saveSearch } from './savedSearches';
import { sellersNamedIn } from './sellers';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && !Array.isArray(value);

const newSearchSchema = object({ filters: mixed(isRecord).required() })
  .concat(searchNameSchema)
  .concat(sortSchema);

const onePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const search: Feature = {
  routes: [
    route('GET', '/listings', 'member', async ({ ctx, caller, query, language }) =>
      searchPage(ctx, caller.id, await readFilters(ctx, query, language), query),
    ),
    route('GET', '/listings/facets', 'member', async ({ ctx, query, language }) =>
      searchCounts(ctx, await readFilters(ctx, query, language)),
    ),
    route('GET', '/listings/relaxations', 'member', async ({ ctx, query, language }) =>
      onePage(await relaxationsOf(ctx, await readFilters(ctx, query, language))),
    ),
    route('GET', '/listings/sellers', 'member', async ({ ctx, query }) =>
      onePage(await sellersNamedIn(ctx, parse(qSchema, query).q)),
    ),
    route('GET', '/searches', 'member', async ({ ctx, caller }) =>
      onePage(await savedSearchesOf(ctx, caller.id)),
    ),
    route('POST', '/searches', 'member', async ({ ctx, caller, body, language }) => {
      const { name, sort, filters } = parse(newSearchSchema, body);
      return saveSearch(ctx, caller.id, {
        name,
        sort,
        filters: await readFilters(ctx, filters, language),
      });
    }),
    route('PATCH', '/searches/:id', 'member', ({ ctx, caller, params, body }) =>
      changeSearch(ctx, caller.id, params.id, parse(searchNameSchema, body)),
    ),
    route('POST', '/searches/:id/opened', 'member', ({ ctx, caller, params }) =>
      changeSearch(ctx, caller.id, params.id, { openedAt: ctx.now() }),
    ),
    route('DELETE', '/searches/:id', 'member', ({ ctx, caller, params }) =>
      deleteSearch(ctx, caller.id, params.id),
    ),
  ],
};
