import { shallowEqual } from 'react-redux';

import { ATTRIBUTES, useAttributes, type Attribute } from '@/components/detail/useAttributes';
import { selectStone } from '@/components/detail/useStone';
import { lowestPerCarat, type Listing } from '@/domain/listing';
import { useAppSelector } from '@/hooks/useStore';
import type { ComparedStone } from '@/store/compare';

export interface ComparisonRow {
  attribute: Attribute;
  differs: boolean;
  /** One for each column. A stone that is gone, or not yet loaded, has none. */
  cells: ({ stone: Listing; value: string | null; isLowest: boolean } | undefined)[];
}

export function useComparison(compared: ComparedStone[]): ComparisonRow[] {
  const describe = useAttributes();
  const stones = useAppSelector(
    (state) => compared.map(({ id }) => selectStone(state, id)),
    shallowEqual,
  );
  const lowest = lowestPerCarat(stones.filter((stone) => stone !== undefined));
  const columns = stones.map((stone) => stone && { stone, values: describe(stone) });

  return ATTRIBUTES.map((attribute) => {
    const cells = columns.map(
      (column) =>
        column && {
          stone: column.stone,
          value: column.values[attribute],
          isLowest: attribute === 'pricePerCarat' && column.stone === lowest,
        },
    );
    const values = cells.flatMap((cell) => (cell ? [cell.value] : []));
    return { attribute, cells, differs: new Set(values).size > 1 };
  });
}
