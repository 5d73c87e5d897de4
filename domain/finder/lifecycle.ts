import type { RequirementStatus, ResponseStatus } from './statuses';

export const ENDINGS = ['fulfilled', 'closed'] as const;
export const DECISIONS = ['accepted', 'declined'] as const;
export type Ending = (typeof ENDINGS)[number];
export type Decision = (typeof DECISIONS)[number];

/** Where a buyer may take a requirement. The server enforces it and screens draw buttons from it. */
export const REQUIREMENT_MOVES: Record<RequirementStatus, readonly Ending[]> = {
  open: ENDINGS,
  expired: ['fulfilled'],
  fulfilled: [],
  closed: [],
};

// Moving to "sent" is sending, editing or sending again.
const RESPONSE_MOVES: Record<ResponseStatus | 'none', readonly ResponseStatus[]> = {
  none: ['sent'],
  sent: ['sent', 'withdrawn', ...DECISIONS],
  withdrawn: ['sent'],
  accepted: [],
  declined: [],
};

// The deadline stops sellers. A buyer may wait for it, and choose afterwards.
const WHILE_REQUIREMENT_IS: Record<RequirementStatus, readonly ResponseStatus[]> = {
  open: ['sent', 'withdrawn', ...DECISIONS],
  expired: ['withdrawn', ...DECISIONS],
  fulfilled: [],
  closed: [],
};

/** Where a response may go next. */
export function responseMoves(
  requirement: RequirementStatus,
  response: ResponseStatus | undefined,
): ResponseStatus[] {
  return RESPONSE_MOVES[response ?? 'none'].filter((move) =>
    WHILE_REQUIREMENT_IS[requirement].includes(move),
  );
}
