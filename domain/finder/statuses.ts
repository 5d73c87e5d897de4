export const REQUIREMENT_STATUSES = ['open', 'fulfilled', 'closed', 'expired'] as const;
export const RESPONSE_STATUSES = ['sent', 'accepted', 'declined', 'withdrawn'] as const;

export type RequirementStatus = (typeof REQUIREMENT_STATUSES)[number];
export type ResponseStatus = (typeof RESPONSE_STATUSES)[number];
