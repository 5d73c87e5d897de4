import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO, type ParseISOOptions } from 'date-fns/parseISO';

import { LIMITS } from '../limits';
import type { PlainDate } from '../wire';

/** The day on which a moment falls, in that date's own time zone. */
export const dayOf = (moment: Date): PlainDate => formatISO(moment, { representation: 'date' });

export const daysAfter = (day: PlainDate, days: number) => dayOf(addDays(parseISO(day), days));

/** The midnight that ends a day, on this device unless `options` names a time zone. */
export const endOfDay = (day: PlainDate, options?: ParseISOOptions) =>
  new Date(+parseISO(daysAfter(day, 1), options));

export const latestDeadline = (today: PlainDate) => daysAfter(today, LIMITS.deadlineDays);

export const isPlainDate = (text: string) =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
