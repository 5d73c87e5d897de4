/** The start of a list that may be thousands long. */
export function someOf(items: (string | number)[], most = 8): string {
  return items.slice(0, most).join(', ') + (items.length > most ? '…' : '');
}
