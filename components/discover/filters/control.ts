import type { Filters } from '@/domain/search/filters';
import { checkFilters } from '@/domain/search/params';
import type { SearchCounts } from '@/domain/search/types';

/** What every filter control is given, whether it edits the applied search or a draft. */
export interface FilterControl {
  filters: Filters;
  counts: SearchCounts | undefined;
  onChange(filters: Filters): void;
}

/** A slider passes many stops on its way, and only the last is worth asking the server about. */
export const SETTLE_MS = 120;

/** A maximum of 10 passes through 1 as it is typed, which is no fault yet. */
export const PATIENCE_MS = 700;

/** A draft as it can be applied, or undefined while one of its fields is faulty. */
export function soundFilters(draft: Filters): Filters | undefined {
  const checked = checkFilters({ ...draft });
  return checked.ok ? checked.value : undefined;
}
