import { useCallback, useState } from 'react';

/** The ticked ids, or null when the list is not selecting. A new `scope` starts afresh. */
export function useSelection(scope: string) {
  const [ids, select] = useState<ReadonlySet<string> | null>(null);
  const [selectedIn, setSelectedIn] = useState(scope);
  if (selectedIn !== scope) {
    setSelectedIn(scope);
    select(null);
  }

  const toggle = useCallback((id: string) => {
    select((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  return {
    ids,
    toggle,
    add: (more: string[]) => select((before) => before && new Set([...before, ...more])),
    restart: () => select(new Set()),
    stop: () => select(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
