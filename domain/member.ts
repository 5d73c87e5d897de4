import type { Species } from './vocabulary';
import type { Instant } from './wire';

export const COMPANY_TYPES = [
  'manufacturer',
  'dealer',
  'trader',
  'jewelry_house',
  'designer',
  'buyer',
] as const;
export const VERIFICATION_STATUSES = ['pending', 'approved', 'rejected'] as const;
export const SELLER_STATUSES = ['none', ...VERIFICATION_STATUSES] as const;
export const ROLES = ['buyer', 'seller'] as const;
export const PLANS = ['buyer', 'pro'] as const;

export type CompanyType = (typeof COMPANY_TYPES)[number];
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];
export type SellerStatus = (typeof SELLER_STATUSES)[number];
export type Role = (typeof ROLES)[number];
export type Plan = (typeof PLANS)[number];

export interface Profile {
  id: string;
  displayName: string;
  companyName: string;
  companyType: CompanyType;
  country: string;
  /** In E.164 form. */
  phone: string;
  phoneConfirmed: boolean;
  verificationStatus: VerificationStatus;
  rejectionReason: string | null;
  sellerStatus: SellerStatus;
  isReviewer: boolean;
  activeRole: Role;
  specialties: Species[];
  markets: string[];
  createdAt: Instant;
}

export interface Subscription {
  plan: Plan;
  active: boolean;
  expiresAt: Instant;
}

/** The signed-in member, as `GET /me` gives them. */
export interface Me {
  id: string;
  email: string;
  emailConfirmed: boolean;
  /** False for someone who signs in only by code. */
  hasPassword: boolean;
  profile: Profile | null;
  subscription: Subscription | null;
}

/** All that one member sees of another: never a phone number or an address. */
export interface Company {
  id: string;
  companyName: string;
  companyType: CompanyType;
  country: string;
  verified: boolean;
}
