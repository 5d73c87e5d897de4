import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { addDays } from 'date-fns';
import sharp from 'sharp';

import { apiClient, fileForm } from '@/dev/apiClient';
import { hashPassword } from '@/server/features/auth/passwords';
import { recordInvoice } from '@/server/features/billing/recording';
import { openSession } from '@/server/features/members/sessions';
import { profiles, users } from '@/server/features/members/tables';

export const PASSWORD = 'a folded parcel paper';
export const PHOTO_PATH = path.join(
  __dirname,
  '../../dev/sample/pictures/sapphire-royal-blue-oval-top.webp',
);

/** A stone that needs only a photo to be published. */
export const STONE = {
  species: 'sapphire',
  shape: 'oval',
  carat: 2,
  colour: 'blue',
  clarity: 'eye_clean',
  treatment: 'none',
  origin: 'LK',
  price: 5000,
  currency: 'USD',
  market: 'LK',
};

let passwordHash;
let smallPhoto;

/** Members who have already joined, each with an API client. */
export function membersOf(ctx, url) {
  async function newcomer() {
    const id = randomUUID();
    const email = `${id.slice(0, 8)}@member.example`;
    passwordHash ??= await hashPassword(PASSWORD);
    await ctx.db
      .insert(users)
      .values({ id, email, passwordHash, emailConfirmedAt: ctx.now(), createdAt: ctx.now() });
    const token = await openSession(ctx, id);
    const client = apiClient(url, token);
    let cover;

    async function upload(purpose, bytes = undefined) {
      smallPhoto ??= await sharp(PHOTO_PATH).resize(160).jpeg().toBuffer();
      return (
        await client.post('/uploads', fileForm({ purpose }, bytes ?? smallPhoto, 'photo.jpg'))
      ).fileUrl;
    }

    async function publish(stone = {}) {
      cover ??= upload('listing');
      return client.post(`/listings/${randomUUID()}`, {
        ...STONE,
        photos: [await cover],
        status: 'active',
        ...stone,
      });
    }

    return { ...client, id, email, token, upload, publish };
  }

  /** Takes any profile field, and `plan`, which is null for someone who has not paid. */
  async function buyer({ plan = 'buyer', ...profile } = {}) {
    const member = await newcomer();
    await ctx.db.insert(profiles).values({
      id: member.id,
      displayName: 'Ada Stone',
      companyName: 'Loupe & Tongs',
      companyType: 'jewelry_house',
      country: 'FR',
      phone: '+442079460000',
      verificationStatus: 'approved',
      createdAt: ctx.now(),
      ...profile,
    });
    if (plan) await recordInvoice(ctx, member.id, plan, addDays(ctx.now(), 30));
    return member;
  }

  return {
    guest: apiClient(url),
    newcomer,
    buyer,
    seller: (profile = {}) =>
      buyer({
        plan: 'pro',
        sellerStatus: 'approved',
        companyName: 'Facet House',
        companyType: 'dealer',
        country: 'LK',
        ...profile,
      }),
    reviewer: (profile = {}) =>
      buyer({ plan: null, isReviewer: true, companyName: 'Brifka', ...profile }),
  };
}
