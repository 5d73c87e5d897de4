/** Lower case without Latin accents, so that "Paraíba" and "PARAIBA" compare equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function isOneOf<Key extends string>(keys: readonly Key[], value: unknown): value is Key {
  return keys.includes(value as Key);
}
