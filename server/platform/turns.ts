/** Runs the work given under one key in the order given, one piece at a time. */
export function createTurns() {
  const lastInLine = new Map<string, Promise<unknown>>();
  return function inTurn(key: string, work: () => Promise<void>): Promise<void> {
    const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work).finally(() => {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    });
    lastInLine.set(key, turn);
    return turn;
  };
}

export type InTurn = ReturnType<typeof createTurns>;
