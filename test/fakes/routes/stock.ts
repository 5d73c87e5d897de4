import { NO_FIGURES } from '@/domain/analytics';
import { BLANK_LISTING, LISTING_STATUSES, publishSchema } from '@/domain/listing';
import { pricePerCarat } from '@/domain/money';
import { CARAT_STOPS, FACETS } from '@/domain/search/filters';
import { filtersFromParams } from '@/domain/search/params';
import { parse } from '@/server/platform/refusal';

import { byId, companyOf, now, page } from './records';

const DAY_MS = 86_400_000;

const eachOf = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
const countOf = (records, field, value) => records.filter((one) => one[field] === value).length;

/** Knows the list filters, the carat range, and the price and carat sorts. */
function search({ data, query }) {
  const filters = filtersFromParams(query);
  const { caratMin = 0, caratMax = Infinity } = filters;
  const [field, direction] = (query.sort ?? '').split('_');
  const stones = data.listings
    .filter(({ status, carat }) => status === 'active' && carat >= caratMin && carat <= caratMax)
    .filter((stone) => FACETS.every((facet) => filters[facet]?.includes(stone[facet]) ?? true))
    .reverse();
  if (direction) stones.sort((a, b) => (a[field] - b[field]) * (direction === 'asc' ? 1 : -1));
  return { ...page(stones), filters };
}

function change(listing, changes) {
  const { status, price, carat, currency } = { ...listing, ...changes };
  if (status !== 'draft') parse(publishSchema, { ...listing, ...changes });
  return Object.assign(listing, changes, {
    pricePerCarat: price && carat ? pricePerCarat(price, carat, currency) : null,
    publishedAt: listing.publishedAt ?? (status === 'draft' ? null : now()),
    updatedAt: now(),
  });
}

/** The days that end `daysAgo`, with all their views on the last. */
function period(days, daysAgo, views) {
  const series = Array.from({ length: days }, (_, index) => ({
    ...NO_FIGURES,
    date: new Date(Date.now() - (daysAgo + days - 1 - index) * DAY_MS).toISOString().slice(0, 10),
    views: index === days - 1 ? views : 0,
  }));
  return { totals: { ...NO_FIGURES, views }, series };
}

const ownStock = ({ data, me }) => data.listings.filter(({ sellerId }) => sellerId === me.id);

export const stockRoutes = {
  'GET /listings member': search,
  'GET /listings/facets member'(call) {
    const { items } = search(call);
    const valuesOf = (facet) => items.flatMap((stone) => stone[facet] ?? []);
    const barOf = ({ carat }) => CARAT_STOPS.findLast((stop) => stop <= carat);
    return {
      total: items.length,
      facets: {
        ...eachOf(FACETS, (facet) =>
          eachOf(valuesOf(facet), (value) => countOf(items, facet, value)),
        ),
        lot: { single: items.length },
      },
      caratHistogram: CARAT_STOPS.map((stop) => items.filter((one) => barOf(one) === stop).length),
      natural: items.length,
      labGrown: 0,
      hiddenByPrice: { otherCurrency: 0, onRequest: 0 },
    };
  },
  'GET /listings/mine seller': (call) => page(ownStock(call).reverse()),
  'GET /listings/mine/counts seller': (call) =>
    eachOf(LISTING_STATUSES, (status) => countOf(ownStock(call), 'status', status)),
  'GET /listings/:id member': ({ data, id }) => byId(data.listings, id),
  'POST /listings/:id seller'({ data, me, id, body }) {
    const draft = { ...BLANK_LISTING, id, status: 'draft', pausedReason: null, createdAt: now() };
    data.listings.push(change({ ...draft, sellerId: me.id, seller: companyOf(me) }, body));
    return data.listings.at(-1);
  },
  'PATCH /listings/:id seller': (call) => change(byId(ownStock(call), call.id), call.body),
  'POST /events member'({ data, body }) {
    data.events.push({ sellerId: byId(data.listings, body.listingId).sellerId });
  },
  'GET /analytics seller': ({ data, me, query: { days = 30 } }) => ({
    ...period(Number(days), 0, countOf(data.events, 'sellerId', me.id)),
    previous: period(Number(days), Number(days), 0),
  }),
};
