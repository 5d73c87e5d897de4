import type { CompanyType } from '@/domain/member';

import { seededRandom } from '../random';

const SIZE = 420;
const COUNTRIES = 'US FR HK GB TH IN CH AE DE JP IT SG AU BE CA'.split(' ');
const RARE_COUNTRIES = 'NZ NO QA MX ZA'.split(' ');
const COMPANY_TYPES: CompanyType[] = [
  'jewelry_house',
  'designer',
  'dealer',
  'manufacturer',
  'trader',
  'buyer',
];

const random = seededRandom(4);

/** Invented buyers who only look and save. Viewers are never named, so they need no accounts. */
export const AUDIENCE = Array.from({ length: SIZE }, (_, index) => ({
  actorId: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  actorCountry: random.chance(0.02) ? random.pick(RARE_COUNTRIES) : random.favour(COUNTRIES),
  actorCompanyType: random.favour(COMPANY_TYPES),
}));

/** A buyer's first message about a stone, and the seller's answer. */
// prettier-ignore
export const ENQUIRIES = [
  ['Is this one still available?', 'It is. I can hold it for you until Friday.'],
  ['Could you send it on memo for a week?', 'Gladly. Send me your insured address and it leaves tomorrow.'],
  ['How does the colour hold under warm light?', 'It deepens a little and stays lively. No grey at all.'],
  ['Is there any window when it is face up?', 'None. It was recut in our own workshop last year.'],
  ['What is your best price for prompt payment?', 'I can take 4% off for payment within seven days.'],
  ['Can you find a match, for earrings?', 'Give me two weeks. I will ask in Ratnapura and Beruwala.'],
  ['Will you bring it to the Hong Kong show?', 'Yes. Tell me the day and I will keep it aside.'],
  ['Would you send it for a fresh lab report?', 'Of course. It takes ten days, and we can share the fee.'],
  ['Is the girdle thick enough for a bezel?', 'Medium and even all round. Your setter will be happy.'],
  ['Does the price include insured shipping?', 'It does, door to door. Only import duty is yours.'],
] as const;
