import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks } from './tables';

type MemberId = SQLWrapper | string;

export const hasBlocked = (blocker: MemberId, blocked: MemberId) =>
  sql<boolean>`exists (select from ${blocks} where ${blocks.blockerId} = ${blocker} and ${blocks.blockedId} = ${blocked})`;

/** True when neither member has blocked the other. */
export function notBlocked(one: MemberId, other: MemberId): SQL<boolean> {
  return sql`(not ${hasBlocked(one, other)} and not ${hasBlocked(other, one)})`;
}
