import { strToU8, zipSync } from 'fflate';

type Cell = string | number | null | { value: number; format: keyof typeof STYLES };

const STYLES = { date: 1, padded: 2 };
const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLE_SHEET =
  '<styleSheet><numFmts>PADDING</numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>';

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const letters = (column: number): string =>
  (column >= 26 ? letters(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26));

/** A minimal .xlsx file of these sheets, for tests and benchmarks. Arrays may have holes. */
export function workbookOf(sheets: Record<string, Cell[][]>): Uint8Array {
  const texts = new Map<string, number>();
  let padding = '';

  function cellXml(cell: Cell, address: string): string {
    if (cell === null || cell === '') return '';
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (cell === '#N/A') return `<c r="${address}" t="e"><v>${cell}</v></c>`;
    if (typeof cell === 'string') {
      texts.set(cell, texts.get(cell) ?? texts.size);
      return `<c r="${address}" t="s"><v>${texts.get(cell)}</v></c>`;
    }
    if (cell.format === 'padded') padding = '<numFmt numFmtId="164" formatCode="0000"/>';
    return `<c r="${address}" s="${STYLES[cell.format]}"><v>${cell.value}</v></c>`;
  }

  const rowXml = (cells: Cell[], row: number) =>
    `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, letters(column) + (row + 1))).join('')}</row>`;

  const parts: Record<string, string> = {};
  let [listed, related] = ['', ''];
  for (const [id, [name, rows]] of Object.entries(sheets).entries()) {
    const path = `worksheets/sheet${id + 1}.xml`;
    parts[`xl/${path}`] =
      `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
    listed += `<sheet name="${escaped(name)}" sheetId="${id + 1}" r:id="s${id}"/>`;
    related += `<Relationship Id="s${id}" Type="${RELATION}/worksheet" Target="${path}"/>`;
  }
  const shared = [...texts.keys()].map((text) => `<si><t>${escaped(text)}</t></si>`);
  parts['xl/workbook.xml'] =
    `<workbook xmlns:r="${RELATION}"><sheets>${listed}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${related}</Relationships>`;
  parts['xl/sharedStrings.xml'] = `<sst>${shared.join('')}</sst>`;
  parts['xl/styles.xml'] = STYLE_SHEET.replace('PADDING', padding);
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
    { level: 1 },
  );
}
