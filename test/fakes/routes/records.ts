import { found } from '@/server/platform/refusal';

export const now = () => new Date().toISOString();
export const page = (items) => ({ items, nextCursor: null });
export const byId = (records, id) => found(records.filter((record) => record.id === id));

export function companyOf({ profile }) {
  const { id, companyName, companyType, country, verificationStatus } = profile;
  return { id, companyName, companyType, country, verified: verificationStatus === 'approved' };
}
