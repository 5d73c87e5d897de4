import { apiClient } from '@/dev/apiClient';

import { PASSWORD } from './members';

export const COMPANY = {
  displayName: 'Nimal Perera',
  companyName: 'Kalu Valley Gems',
  companyType: 'dealer',
  country: 'LK',
  phone: '077 123 4567',
};

/** The newest code that was mailed to an address, or texted to a number. */
export async function codeSentTo(market, to) {
  await market.settle();
  const sent = [...market.mail, ...market.texts].filter((message) => message.to === to);
  return sent.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []).at(-1);
}

export async function signUp(market, email) {
  const { token } = await market.guest.post('/auth/signup', { email, password: PASSWORD });
  return { ...apiClient(market.url, token), token, email };
}

export async function sendDocument(member, application = {}) {
  const fileUrl = await member.upload('verification');
  return member.post('/verifications', { kind: 'business', fileUrl, ...application });
}

/** Someone whose business document is waiting for a reviewer. */
export async function applicant(market, profile = {}) {
  const member = await market.buyer({ plan: null, verificationStatus: 'pending', ...profile });
  return { ...member, submission: await sendDocument(member) };
}

export const decide = (reviewer, { id }, decision, reason = undefined) =>
  reviewer.send('POST', `/reviews/${id}/decision`, { decision, reason });

/** The statuses, in order, of the same call made many times at once. */
export async function statusesAtOnce(times, call) {
  const replies = await Promise.all(Array.from({ length: times }, (_, index) => call(index)));
  return replies.map(({ status }) => status).sort();
}
