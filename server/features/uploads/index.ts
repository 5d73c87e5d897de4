import { pipeline } from 'node:stream/promises';

import { and, eq, isNotNull } from 'drizzle-orm';

import { obstacleTo } from '@/domain/access';
import { LIMITS } from '@/domain/limits';
import { UPLOAD_PURPOSES } from '@/domain/upload';
import { keyOf, object } from '@/domain/validation';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { readFileForm } from '@/server/platform/multipart';
import { defineRateLimit } from '@/server/platform/rateLimit';
import { notFound, parse, Refusal } from '@/server/platform/refusal';
import { route, type Call, type Caller } from '@/server/platform/route';
import { enforceGate } from '@/server/platform/router';

import { prepareImage } from './images';
import { fileKey, storeUpload, sweepUploads } from './storage';
import { uploads } from './tables';

type Upload = typeof uploads.$inferSelect;

const GATES = {
  listing: 'seller',
  certificate: 'seller',
  verification: 'profile',
  message: 'member',
} as const;

// A member may bring a whole stock's photos at once; an applicant has only documents to send.
const memberUploads = defineRateLimit('member-uploads', { tries: 10_000, minutes: 60 });
const applicantUploads = defineRateLimit('applicant-uploads', { tries: 60, minutes: 60 });

const uploadSchema = object({ purpose: keyOf(UPLOAD_PURPOSES).required() });

function mayRead(caller: Caller, { ownerId, readerIds, purpose, reported }: Upload): boolean {
  if (ownerId === caller.id || readerIds.includes(caller.id)) return true;
  if (purpose === 'message' && !reported) return false;
  if (!obstacleTo('reviewer', caller)) return true;
  return purpose === 'certificate' && !obstacleTo('member', caller);
}

async function sendImage(
  { ctx, params, query, response }: Omit<Call<'public', 'id'>, 'caller'>,
  isAllowed: (upload: Upload) => boolean,
  caching: string,
): Promise<void> {
  const [upload] = await ctx.db
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, params.id), isNotNull(uploads.ownerId)));
  if (!upload || !isAllowed(upload)) throw notFound();
  const image = await ctx.files.read(fileKey(upload.id, query.size === 'card' ? 'card' : 'full'));
  await pipeline(image, response.type('jpeg').set('Cache-Control', caching));
}

export const files: Feature = {
  routes: [
    route('POST', '/uploads', 'profile', async (call) => {
      const { ctx, caller } = call;
      await (obstacleTo('member', caller) ? applicantUploads : memberUploads).spend(ctx, caller.id);
      const { bytes, fields } = await readFileForm(call, LIMITS.imageMegabytes);
      const { purpose } = parse(uploadSchema, fields);
      enforceGate(GATES[purpose], caller);
      if (bytes.length === 0) throw new Refusal(400, 'refusals.unreadable_image');
      return { fileUrl: await storeUpload(ctx, caller.id, purpose, await prepareImage(bytes)) };
    }),
    route('GET', '/photos/:id', 'public', (call) =>
      sendImage(
        call,
        ({ purpose }) => purpose === 'listing',
        'public, max-age=31536000, immutable',
      ),
    ),
    route('GET', '/files/:id', 'account', (call) =>
      sendImage(call, (upload) => mayRead(call.caller, upload), 'private, no-store'),
    ),
  ],
  workers: [recurring('sweep-uploads', '*/10 * * * *', sweepUploads)],
};
