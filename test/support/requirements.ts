import { addHours } from 'date-fns';

/** Matches the test stone, a 2 ct oval sapphire. */
export const WANTED = { species: 'sapphire', caratMin: 1.5, caratMax: 2.5 };

export const utcDayIn = (market, days) =>
  addHours(market.clock.now(), days * 24)
    .toISOString()
    .slice(0, 10);

export const requirementBody = (market, fields = {}) => ({
  ...WANTED,
  deadline: utcDayIn(market, 14),
  ...fields,
});

/** Posts a requirement, and waits until it has been matched. */
export async function postRequirement(market, buyer, fields = {}) {
  const requirement = await buyer.post('/requirements', requirementBody(market, fields));
  await market.settle();
  return requirement;
}

export const OFFER = { offeredPrice: 4500, currency: 'USD', note: 'Bright in daylight.' };

export const sendOffer = (seller, requirement, fields = {}) =>
  seller.post(`/requirements/${requirement.id}/responses`, { ...OFFER, ...fields });

export const itemsOf = async (member, path) => (await member.get(path)).items;

/** "409 response_changed", or "200". */
export const outcomeOf = ({ status, body }) => [status, body.code].filter(Boolean).join(' ');
