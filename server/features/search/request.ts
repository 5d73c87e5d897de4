import type { Language } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import { mergeFilters } from '@/domain/search/criteria';
import type { Filters } from '@/domain/search/filters';
import { checkFilters } from '@/domain/search/params';
import { mayNameSeller, parseSearch } from '@/domain/search/parser';
import { object, text } from '@/domain/validation';
import type { Context } from '@/server/platform/context';
import { invalid, parse } from '@/server/platform/refusal';

import { sellersNamedIn } from './sellers';

export const qSchema = object({ q: text(LIMITS.searchLength).default('') });

/** The filters that `params` name, together with those that its `q` says in words. */
export async function readFilters(
  ctx: Context,
  params: Record<string, unknown>,
  language: Language,
): Promise<Filters> {
  const checked = checkFilters(params);
  if (!checked.ok) throw invalid(checked.problems);
  const applied = checked.value;
  const { q } = parse(qSchema, params);
  if (!q) return applied;

  const sellers = mayNameSeller(q) ? await sellersNamedIn(ctx, q) : [];
  const typed = parseSearch(q, {
    applied,
    decimalMark: language === 'fr' ? ',' : '.',
    sellerNames: sellers.map(({ companyName }) => companyName),
  });
  return mergeFilters(applied, typed);
}
