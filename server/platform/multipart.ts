import { promisify } from 'node:util';

import multer, { MulterError } from 'multer';

import { problem } from '@/domain/validation';

import { invalid, Refusal } from './refusal';
import type { Call } from './route';

/** Reads a multipart form with one part named `file`. */
export async function readFileForm(
  { request, response }: Pick<Call, 'request' | 'response'>,
  maxMegabytes: number,
) {
  const limits = { fileSize: maxMegabytes * 1024 * 1024, files: 1, fields: 10 };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new Refusal(413, 'refusals.file_too_large', { params: { max: maxMegabytes } });
    }
    throw new Refusal(400, 'refusals.malformed_request');
  }
  if (!request.file) throw invalid({ file: problem('problems.required') });
  const fields: Record<string, unknown> = { ...request.body };
  return { bytes: request.file.buffer, fileName: request.file.originalname, fields };
}
