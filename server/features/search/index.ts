import { and, eq, gte, inArray, lte } from 'drizzle-orm';

import type { SearchPage } from '@/domain/search/types';
import { decimal, keyList, object } from '@/domain/validation';
import { MAX_CARAT, SPECIES } from '@/domain/vocabulary';
import { onSale, presentListing, selectListings } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import type { Feature } from '@/server/platform/feature';
import { newestFirst } from '@/server/platform/paging';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

const carat = decimal(2).min(0).max(MAX_CARAT);
const filtersSchema = object({ species: keyList(SPECIES), caratMin: carat, caratMax: carat });

export const search: Feature = {
  routes: [
    route('GET', '/listings', 'member', async ({ ctx, caller, query }): Promise<SearchPage> => {
      const filters = parse(filtersSchema, {
        ...query,
        species: query.species?.toString().split(','),
      });
      const page = newestFirst(query, listings.publishedAt, listings.id);
      const rows = await selectListings(ctx)
        .where(
          and(
            onSale(ctx),
            eq(listings.labGrown, false),
            filters.species && inArray(listings.species, filters.species),
            gte(listings.carat, filters.caratMin ?? 0),
            lte(listings.carat, filters.caratMax ?? MAX_CARAT),
            page.where,
          ),
        )
        .orderBy(...page.orderBy)
        .limit(page.fetch);
      return {
        ...page.toPage(
          rows,
          ({ row }) => [row.publishedAt ?? row.createdAt, row.id],
          (found) => presentListing(found, caller.id),
        ),
        filters,
      };
    }),
  ],
};
