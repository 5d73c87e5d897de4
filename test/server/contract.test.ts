import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '@/dev/apiClient';
import { memoryBackend, ROUTES } from '@/test/fakes/memoryBackend';
import { serveFake } from '@/test/fakes/serveFake';
import { freshMarketplace } from '@/test/support/freshMarketplace';
import { PASSWORD, STONE } from '@/test/support/members';
import { openSocket } from '@/test/support/socketClient';

const market = freshMarketplace();

const CAST = {
  buyer: {},
  seller: { plan: 'pro', sellerStatus: 'approved' },
  applicant: { plan: null, verificationStatus: 'pending' },
  reviewer: { plan: null, isReviewer: true },
};

/** Leaves everything but ids, instants, addresses and tokens, which the two cannot share. */
function comparable(value) {
  const text = JSON.stringify(value)
    .replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, 'id')
    .replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, 'instant')
    .replace(/"(token|email)":"[^"]+"/, '"$1":""');
  return JSON.parse(text);
}

/** Trades through every route that the fake has, and gives each answer in turn. */
async function transcriptOf({ url, enrol, upload, settle = async () => {} }) {
  const transcript = [];
  const members = { guest: {} };
  for (const [role, profile] of Object.entries(CAST)) members[role] = await enrol(profile);

  async function call(role, request, body = undefined) {
    const [method, path] = request.split(' ');
    const reply = await apiClient(url, members[role].token).send(method, path, body);
    transcript.push(comparable({ role, request, status: reply.status, body: reply.body }));
    return reply.body;
  }

  const { email } = members.buyer;
  await call('guest', 'GET /health');
  await call('guest', 'POST /auth/login', { email, password: 'not the password' });
  await call('guest', 'POST /auth/login', { email, password: PASSWORD });
  await call('guest', 'GET /me');
  await call('buyer', 'GET /me');
  await call('buyer', 'GET /notifications');
  await call('buyer', 'GET /notifications/unread');

  await call('applicant', 'GET /listings');
  const fileUrl = await upload(members.applicant, 'verification');
  const submission = await call('applicant', 'POST /verifications', { kind: 'business', fileUrl });
  await call('reviewer', `POST /reviews/${submission.id}/decision`, { decision: 'approved' });
  await call('applicant', 'GET /me');

  const listingId = randomUUID();
  const photos = [await upload(members.seller, 'listing')];
  await call('buyer', `POST /listings/${listingId}`, STONE);
  await call('seller', `POST /listings/${listingId}`, STONE);
  await call('seller', `PATCH /listings/${listingId}`, { status: 'active' });
  await call('seller', `PATCH /listings/${listingId}`, { status: 'active', photos });
  await call('seller', `POST /listings/${randomUUID()}`, {
    ...STONE,
    species: 'spinel',
    carat: 4,
    status: 'active',
    photos,
  });
  await call('seller', 'GET /listings/mine');
  await call('seller', 'GET /listings/mine/counts');
  await call('buyer', 'GET /listings?sort=carat_asc');
  await call('buyer', 'GET /listings?species=sapphire,spinel&caratMin=1&caratMax=2');
  await call('buyer', 'GET /listings/facets');
  await call('buyer', `GET /listings/${listingId}`);
  await call('buyer', `GET /listings/${randomUUID()}`);
  await call('buyer', 'POST /events', { type: 'view', listingId });
  await call('seller', 'GET /analytics?days=7');

  const deadline = addDays(Date.now(), 10).toISOString().slice(0, 10);
  const wanted = { species: 'sapphire', caratMin: 1.5, caratMax: 2.5, deadline, timeZone: 'UTC' };
  await call('buyer', 'POST /requirements', { ...wanted, caratMax: 1 });
  const requirement = await call('buyer', 'POST /requirements', wanted);
  await settle();
  await call('seller', 'GET /requirements/incoming');
  for (const offeredPrice of [4800, 4600])
    await call('seller', `POST /requirements/${requirement.id}/responses`, {
      listingId,
      offeredPrice,
      currency: 'USD',
    });
  await call('buyer', 'GET /requirements');

  const { id: threadId } = await call('buyer', 'POST /threads', { listingId });
  const buyerSocket = await openSocket(url, members.buyer);
  for (const clientId of ['first', 'second', 'second'])
    transcript.push(comparable(await buyerSocket.say(threadId, 'Hello', { clientId })));
  await call('seller', 'GET /threads');
  await call('seller', `GET /threads/${threadId}/messages?after=1`);
  await call('seller', `GET /threads/${threadId}/messages?sort=newest`);
  const sellerSocket = await openSocket(url, members.seller);
  sellerSocket.send({ type: 'thread:read', threadId, seq: 1 });
  for (const type of ['thread:read', 'unread:count'])
    transcript.push(comparable(await sellerSocket.next(type)));
  await call('seller', 'GET /threads/unread');
  await call('buyer', `GET /threads/${threadId}`);
  return transcript;
}

test('the in-memory backend answers as the real server does, on every route that it has', async () => {
  const backend = memoryBackend();
  const { url, close } = await serveFake(backend);
  onTestFinished(close);
  const fake = await transcriptOf({
    url,
    enrol: backend.enrol,
    upload: (_member, purpose) => `/${purpose === 'listing' ? 'photos' : 'files'}/${randomUUID()}`,
  });
  const real = await transcriptOf({
    ...market,
    enrol: market.buyer,
    upload: (member, purpose) => member.upload(purpose),
  });

  expect(fake).toEqual(real);
  expect(backend.routesAnswered).toEqual(new Set(Object.keys(ROUTES)));
});
