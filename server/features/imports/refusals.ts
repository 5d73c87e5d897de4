import { IMPORT_LIMITS } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/server/platform/refusal';

export const tooManyRows = () =>
  new Refusal(413, 'imports.refusals.too_many_rows', { params: { max: LIMITS.stockFileRows } });

export const tooManyColumns = () =>
  new Refusal(413, 'imports.refusals.too_many_columns', { params: { max: IMPORT_LIMITS.columns } });

export const tooLargeUnpacked = () =>
  new Refusal(413, 'imports.refusals.too_large_unpacked', {
    params: { max: IMPORT_LIMITS.unpackedMegabytes },
  });

export const unreadableWorkbook = () => new Refusal(400, 'imports.refusals.unreadable_workbook');
