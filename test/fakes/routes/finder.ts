import { randomUUID } from 'node:crypto';

import { offerSchema, requirementSchema } from '@/domain/finder/schema';
import { parse } from '@/server/platform/refusal';

import { byId, companyOf, now, page } from './records';

const offersTo = (data, { id }) => data.offers.filter(({ requirementId }) => requirementId === id);
const offerBy = (data, requirement, me) =>
  offersTo(data, requirement).find(({ sellerId }) => sellerId === me.id) ?? null;

/** Here a stone matches by its species alone. */
function asIncoming(data, requirement, me) {
  const stones = data.listings.filter(
    ({ sellerId, species }) => sellerId === me.id && species === requirement.species,
  );
  const response = offerBy(data, requirement, me);
  const matchPhotos = stones.map(({ photos }) => photos[0]);
  return {
    ...requirement,
    matchCount: stones.length,
    matchPhotos,
    isSpecialty: false,
    isNew: !response,
    response,
  };
}

export const finderRoutes = {
  'POST /requirements member'({ data, me, body }) {
    const fields = parse(requirementSchema(now().slice(0, 10)), body);
    data.requirements.push({
      ...fields,
      ...{ id: randomUUID(), buyerId: me.id, buyer: companyOf(me), status: 'open' },
      ...{ timeZone: 'UTC', closesAt: `${fields.deadline}T23:59:59.999Z`, createdAt: now() },
    });
    return data.requirements.at(-1);
  },
  'GET /requirements member'({ data, me }) {
    const own = data.requirements.filter(({ buyerId }) => buyerId === me.id);
    return page(
      own.map((requirement) => {
        const { length } = offersTo(data, requirement);
        return { ...requirement, responseCount: length, undecidedCount: length };
      }),
    );
  },
  'GET /requirements/incoming seller': ({ data, me }) =>
    page(
      data.requirements
        .map((one) => asIncoming(data, one, me))
        .filter(({ matchCount }) => matchCount > 0),
    ),
  'POST /requirements/:id/responses seller'({ data, me, id, body }) {
    const terms = parse(offerSchema, body);
    const earlier = offerBy(data, byId(data.requirements, id), me);
    const listing = terms.listingId && byId(data.listings, terms.listingId);
    const [price, carat] = [terms.offeredPrice ?? listing.price, listing?.carat ?? terms.carat];
    const offer = {
      ...{ id: randomUUID(), createdAt: now(), ...earlier, ...terms, updatedAt: now() },
      ...{ requirementId: id, sellerId: me.id, seller: companyOf(me), threadId: null },
      ...{ listing, price, carat, pricePerCarat: carat && price / carat },
      ...{ status: 'sent', version: (earlier?.version ?? 0) + 1 },
    };
    data.offers = [...data.offers.filter((other) => other !== earlier), offer];
    return offer;
  },
};
