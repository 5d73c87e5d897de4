import { responseMoves } from '@/domain/finder/lifecycle';
import type { IncomingRequirement } from '@/domain/finder/types';

export const canRespond = ({ status, response }: IncomingRequirement) =>
  responseMoves(status, response?.status).includes('sent');

/** A seller has one response, so responding again is editing it. */
export function respondLabel({ response }: IncomingRequirement) {
  if (!response) return 'finder.respond.title';
  return response.status === 'withdrawn' ? 'finder.respond.again' : 'finder.respond.edit';
}
