import { COMPANY_TYPES, ROLES, type Profile } from './member';
import { readPhone } from './phone';
import { country, keyList, keyOf, object, problem, text, type InferType } from './validation';
import { COUNTRIES, SPECIES } from './vocabulary';

// Invisible characters and direction overrides could make one name look like another.
const INVISIBLE = /[\u200b\u202a-\u202e\u2060\u2066-\u2069]/g;
const GAPS = /[\s\x00-\x1f\x7f]+/g;

const name = (max: number) =>
  text(max)
    .transform((value: unknown) =>
      typeof value === 'string' ? value.replace(INVISIBLE, '').replace(GAPS, ' ').trim() : value,
    )
    .required();

const phone = () =>
  text(40)
    .required()
    .test(
      'phone',
      problem('joining.problems.notAPhone'),
      (typed, { parent }) => !typed || readPhone(typed, parent.country) !== null,
    );

/** What a seller deals in, and where. */
export const tradeSchema = object({ specialties: keyList(SPECIES), markets: keyList(COUNTRIES) });

export const profileSchema = tradeSchema.shape({
  displayName: name(80),
  companyName: name(120),
  companyType: keyOf(COMPANY_TYPES).required(),
  country: country().required(),
  phone: phone(),
  /** A document that shows a verified member's new company name or country. */
  fileUrl: text(200).nullable(),
});
export type ProfileInput = InferType<typeof profileSchema>;

export const roleSchema = object({ activeRole: keyOf(ROLES).required() });

/** What the verified badge vouches for. */
export type Identity = Pick<Profile, 'companyName' | 'country'>;

export const isSameIdentity = (one: Identity, other: Identity) =>
  one.companyName === other.companyName && one.country === other.country;
