import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { fileForm } from '@/dev/apiClient';
import { writeSandboxReceipt } from '@/dev/sandboxReceipt';
import { BLANK_LISTING } from '@/domain/listing';

import { COMPANY } from './joining';
import { PASSWORD, STONE } from './members';
import { inTenDays, WANTED } from './scene';

const SELLERS = ['seller', 'otherSeller'];
const MEMBERS = ['buyer', ...SELLERS];
const PROFILES = [...MEMBERS, 'pending', 'rejected', 'unpaid', 'lapsed', 'reviewer'];
const ACCOUNTS = [...PROFILES, 'newcomer'];
const ANYONE = ['guest', ...ACCOUNTS];
const [BUYER, SELLER, REVIEWER, BOTH_SIDES] = [
  ['buyer'],
  ['seller'],
  ['reviewer'],
  ['buyer', 'seller'],
];

const named = (names) => Object.fromEntries(names.split(' ').map((name) => [name, undefined]));
const PAGE = named('cursor limit');
const FILTERS = named(
  'q sort species variety anyVarietyOf shape colour clarity treatment origin originNot certLab market lot caratMin caratMax priceMin priceMax pricePerCaratMax currency lengthMm widthMm toleranceMm labGrown sellerId text cursor limit',
);
const PERIOD = { days: 30, ...named('listingId') };
const CRITERIA = { ...WANTED, ...named('varieties shapes colours origins labGrown') };
const CODE = { email: 'ada@loupe.example', code: '000000' };
const PROFILE = { ...COMPANY, ...named('specialties markets fileUrl') };
const PHOTO = [readFileSync('assets/favicon.png'), 'paper.png'];
const STOCK = {
  input: { defaults: '{"currency":"USD"}', ...named('choices') },
  file: [
    'Stock #,Species,Shape,Weight,Colour,Clarity,Total Price\nB-1,Ruby,Oval,1.2,Red,EC,900',
    'stock.csv',
  ],
};

const newAddress = () => ({
  email: `${randomUUID()}@member.example`,
  password: PASSWORD,
  ...named('channel'),
});

/**
 * Every route: who may call it, the record of the scene that its path names, and an input whose
 * keys are all that the route reads. `past` is the refusal that this input meets behind the gate.
 */
// prettier-ignore
export const ROUTE_TABLE = {
  'GET /health': [ANYONE],
  'GET /support': [ANYONE],
  'GET /auth/options': [ANYONE],
  'POST /auth/signup': [ANYONE, { input: newAddress }],
  'POST /auth/login': [ANYONE, { input: ({ seller }) => ({ email: seller.email, password: PASSWORD }) }],
  'POST /auth/otp/request': [ANYONE, { input: newAddress }],
  'POST /auth/otp/verify': [ANYONE, { input: CODE, past: 'wrong_code' }],
  'POST /auth/reset/request': [ANYONE, { input: newAddress }],
  'POST /auth/reset': [ANYONE, { input: { ...CODE, password: PASSWORD }, past: 'wrong_code' }],
  'POST /auth/logout': [ACCOUNTS],
  'POST /auth/confirm/request': [ACCOUNTS, { input: named('email'), past: 'already_confirmed' }],
  'POST /auth/confirm': [ACCOUNTS, { input: CODE, past: 'wrong_code' }],
  'PUT /auth/password': [ACCOUNTS, { input: { currentPassword: PASSWORD, password: 'tongs and a loupe' } }],
  'POST /auth/phone/request': [PROFILES, { past: 'too_many_requests' }],
  'POST /auth/phone/confirm': [PROFILES, { input: CODE, past: 'wrong_code' }],
  'GET /me': [ACCOUNTS],
  'PUT /profile': [ACCOUNTS, { input: PROFILE }],
  'PATCH /profile': [PROFILES, { input: PROFILE }],
  'PUT /profile/role': [PROFILES, { input: { activeRole: 'buyer' } }],
  'DELETE /account': [ACCOUNTS],
  'POST /subscription/sync': [PROFILES, { input: () => ({ receipt: writeSandboxReceipt({ purchaseId: randomUUID(), plan: 'buyer', expiresAt: Date.now() }) }) }],

  'POST /uploads': [PROFILES, { input: { purpose: 'verification' }, file: PHOTO }],
  'GET /photos/:id': [ANYONE, { of: 'photo', input: named('size') }],
  'GET /files/:id': [['pending', 'reviewer'], { of: 'document', input: named('size') }],

  'GET /verifications': [PROFILES, { input: PAGE }],
  'POST /verifications': [['pending', ...PROFILES], { input: ({ submission }) => ({ kind: 'business', fileUrl: submission.fileUrl, ...named('reference specialties markets') }), past: /already_approved|invalid/ }],
  'DELETE /verifications/:id': [BUYER, { of: 'change' }],
  'GET /reviews': [REVIEWER, { input: named('list cursor limit') }],
  'GET /reviews/counts': [REVIEWER],
  'POST /reviews/:id/decision': [REVIEWER, { of: 'submission', input: { decision: 'rejected', reason: 'Blurred' } }],
  'POST /reports': [MEMBERS, { input: ({ pending }) => ({ targetType: 'user', targetId: pending.id, reason: 'Rude' }) }],
  'GET /reports': [REVIEWER, { input: named('status cursor limit') }],
  'POST /reports/:id/decision': [REVIEWER, { of: 'report', input: { action: 'revoke', reason: 'Rude' } }],
  'POST /reports/:id/lift': [REVIEWER, { of: 'pause' }],

  'GET /listings': [MEMBERS, { input: FILTERS }],
  'GET /listings/facets': [MEMBERS, { input: FILTERS }],
  'GET /listings/relaxations': [MEMBERS, { input: FILTERS }],
  'GET /listings/sellers': [MEMBERS, { input: { q: 'facet' } }],
  'GET /listings/:id': [MEMBERS, { of: 'listing' }],
  'GET /listings/:id/similar': [MEMBERS, { of: 'listing' }],
  'GET /companies/:id': [MEMBERS, { of: 'seller' }],
  'POST /events': [MEMBERS, { input: ({ listing }) => ({ type: 'view', listingId: listing.id }) }],
  'GET /saved': [MEMBERS, { input: PAGE }],
  'GET /saved/ids': [MEMBERS],
  'PUT /saved/:listingId': [MEMBERS, { of: 'listing' }],
  'DELETE /saved/:listingId': [MEMBERS, { of: 'listing' }],
  'GET /searches': [MEMBERS],
  'POST /searches': [MEMBERS, { input: { name: 'Spinels', sort: 'newest', filters: { species: ['spinel'] } } }],
  'PATCH /searches/:id': [BUYER, { of: 'search', input: { name: 'Red stones' } }],
  'POST /searches/:id/opened': [BUYER, { of: 'search' }],
  'DELETE /searches/:id': [MEMBERS, { of: 'search' }],

  'GET /listings/mine': [MEMBERS, { input: named('status q cursor limit') }],
  'GET /listings/mine/counts': [MEMBERS, { input: named('status q') }],
  'GET /listings/mine/ids': [MEMBERS, { input: named('status q') }],
  'POST /listings/:id': [SELLER, { of: 'draft', input: { ...BLANK_LISTING, ...STONE } }],
  'PATCH /listings/:id': [SELLER, { of: 'listing', input: ({ listing }) => listing }],
  'DELETE /listings/:id': [SELLER, { of: 'draft' }],
  'POST /listings/moves': [SELLERS, { input: ({ listing }) => ({ to: 'paused', ids: [listing.id] }) }],
  'POST /listings/deletions': [SELLERS, { input: ({ draft }) => ({ ids: [draft.id] }) }],
  'GET /listings/export': [SELLERS],
  'POST /imports/preview': [SELLERS, STOCK],
  'POST /imports/faults': [SELLERS, STOCK],
  'POST /imports': [SELLERS, STOCK],
  'POST /imports/photos': [SELLERS, { input: { fileNames: ['A-1.jpg'] } }],

  'GET /requirements': [MEMBERS, { input: named('view cursor limit') }],
  'POST /requirements': [MEMBERS, { input: { ...CRITERIA, deadline: inTenDays(), ...named('id timeZone budgetMin budgetMax notes') } }],
  'POST /requirements/preview': [MEMBERS, { input: CRITERIA }],
  'GET /requirements/:id': [BUYER, { of: 'requirement' }],
  'PATCH /requirements/:id': [BUYER, { of: 'requirement', input: { status: 'closed' } }],
  'GET /requirements/:id/matches': [MEMBERS, { of: 'requirement', input: PAGE }],
  'GET /requirements/:id/responses': [MEMBERS, { of: 'requirement', input: named('sort cursor limit') }],
  'GET /requirements/incoming': [SELLERS, { input: named('view listingId cursor limit') }],
  'GET /requirements/incoming/:id': [SELLERS, { of: 'requirement' }],
  'PUT /requirements/incoming/:id/opened': [SELLERS, { of: 'requirement' }],
  'POST /requirements/:id/responses': [SELLERS, { of: 'requirement', input: { offeredPrice: 900, currency: 'USD', note: 'In stock', ...named('listingId carat') } }],
  'POST /responses/:id/withdrawal': [SELLER, { of: 'response' }],
  'POST /responses/:id/decision': [BUYER, { of: 'response', input: ({ response }) => ({ decision: 'accepted', version: response.version }) }],
  'POST /responses/:id/thread': [BUYER, { of: 'response' }],

  'GET /notifications': [PROFILES, { input: PAGE }],
  'GET /notifications/unread': [PROFILES],
  'POST /notifications/read': [PROFILES, { input: named('id requirementId') }],
  'GET /notifications/choices': [PROFILES],
  'PATCH /notifications/choices': [PROFILES, { input: { matches: false } }],

  'GET /threads': [MEMBERS, { input: named('view q cursor limit') }],
  'POST /threads': [MEMBERS, { input: ({ listing }) => ({ listingId: listing.id }), past: 'own_listing' }],
  'GET /threads/unread': [MEMBERS],
  'GET /threads/:id': [BOTH_SIDES, { of: 'thread' }],
  'GET /threads/:id/messages': [BOTH_SIDES, { of: 'thread', input: named('after before sort cursor limit') }],
  'GET /blocks': [PROFILES, { input: PAGE }],
  'PUT /blocks/:memberId': [MEMBERS, { of: 'pending' }],
  'DELETE /blocks/:memberId': [PROFILES, { of: 'pending' }],

  'GET /analytics': [SELLERS, { input: PERIOD }],
  'GET /analytics/audience': [SELLERS, { input: PERIOD }],
  'GET /analytics/insights': [SELLERS],
  'GET /analytics/awaiting': [SELLERS],
  'GET /analytics/listings': [SELLERS, { input: named('days sort q insight cursor limit') }],
  'GET /analytics/listings/:id': [SELLER, { of: 'listing' }],
  'GET /analytics/demand': [SELLERS, { input: named('days market') }],
  'GET /analytics/requirements': [SELLERS, { input: named('market species shape band labGrown listingId only cursor limit') }],
  'GET /analytics/export': [SELLERS, { input: PERIOD }],
};

/** Calls a route of the table, with `changes` laid over its usual input. */
export function callRoute(caller, name, records, changes = {}) {
  const [method, pattern] = name.split(' ');
  const { of, input, file } = ROUTE_TABLE[name][1] ?? {};
  const { pathId = records[of]?.id, ...values } = {
    ...(typeof input === 'function' ? input(records) : input),
    ...changes,
  };
  const path = pattern.replace(/:\w+/, () => pathId);
  if (method !== 'GET' && !file) return caller.send(method, path, values);

  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  const texts = given.map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return file
    ? caller.send(method, path, fileForm(Object.fromEntries(texts), ...file))
    : caller.send(method, `${path}?${new URLSearchParams(texts)}`);
}
