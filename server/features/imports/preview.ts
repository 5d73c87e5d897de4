import type { ImportPreview, PreviewRow } from '@/domain/imports';
import type { Language } from '@/domain/language';
import type { Problem } from '@/domain/validation';
import { word } from '@/server/platform/wording';

import type { Verdict } from './judging';
import { countOutcomes } from './planning';
import { mapInSlices } from './progress';
import type { ReceivedFile } from './receiving';

function presentRow(
  { row, stored, listing, changed, outcome, missing }: Verdict,
  language: Language,
): PreviewRow {
  const worded = ({ key, params }: Problem) => word(language, key, params);
  const faults = [...row.faults];
  return {
    line: row.source.line,
    outcome,
    listing: { ...listing, status: stored?.status ?? 'draft' },
    before: Object.fromEntries(changed.map((field) => [field, stored?.[field]])),
    errors: Object.fromEntries(faults.map(([field, { problem }]) => [field, worded(problem)])),
    errorColumns: Object.fromEntries(
      faults.flatMap(([field, { column }]) => (column ? [[field, column]] : [])),
    ),
    notices: row.notices.map(worded),
    missing,
  };
}

export async function presentPreview(
  { file, sheets, isRemembered }: ReceivedFile,
  verdicts: Verdict[],
  language: Language,
): Promise<ImportPreview> {
  return {
    ...file.settings,
    sheets,
    isRemembered,
    columns: file.columns,
    questions: file.questions,
    skippedLines: file.table.skippedLines,
    counts: countOutcomes(verdicts),
    rows: await mapInSlices(verdicts, (verdict) => presentRow(verdict, language)),
  };
}
