import { expect, test } from 'vitest';

import { readSheets } from './sheets';

test('a long CSV reads the same wherever its pieces part', async () => {
  const notes = Array.from({ length: 12_000 }, (_, row) =>
    row < 6000 ? `💎 ${'x'.repeat(row % 90)}` : `two\n"lines", ${'y'.repeat(row % 90)}`,
  );
  const written = (note) => (note.includes('"') ? `"${note.replaceAll('"', '""')}"` : note);
  const text = ['Lot,Weight', ...notes.map((note, row) => `${row},${written(note)}`)].join('\r\n');

  const [{ rows }] = await readSheets(Buffer.from(text));
  expect(rows.slice(1)).toEqual(
    notes.map((note, row) => ({ line: row + 2, cells: [String(row), note] })),
  );
  await expect(readSheets(Buffer.from(`${text}\n1,"open`))).rejects.toMatchObject({
    code: 'unclosed_quote',
    details: { params: { line: 12_002 } },
  });
});
