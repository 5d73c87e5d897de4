import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks } from './tables';

type MemberId = SQLWrapper | string;

const hasNotBlocked = (blocker: MemberId, blocked: MemberId) =>
  sql`not exists (select from ${blocks} where ${blocks.blockerId} = ${blocker} and ${blocks.blockedId} = ${blocked})`;

/** True when neither member has blocked the other. */
export function notBlocked(one: MemberId, other: MemberId): SQL<boolean> {
  return sql`(${hasNotBlocked(one, other)} and ${hasNotBlocked(other, one)})`;
}
