import type { Company } from '../member';
import type { Clarity, Colour, Lab, Shape, Species, Treatment, Variety } from '../vocabulary';
import type { Instant } from '../wire';

export const LISTING_STATUSES = ['draft', 'active', 'paused', 'sold'] as const;
export const PAUSE_REASONS = ['seller', 'lapse', 'moderation'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];
export type PauseReason = (typeof PAUSE_REASONS)[number];

/** What a seller says about a stone. A draft may leave any nullable field empty. */
export interface ListingFields {
  species: Species | null;
  variety: Variety | null;
  shape: Shape | null;
  /** The weight of all the pieces together. */
  carat: number | null;
  pieces: number;
  lengthMm: number | null;
  widthMm: number | null;
  depthMm: number | null;
  colour: Colour | null;
  clarity: Clarity | null;
  treatment: Treatment;
  treatmentNote: string | null;
  origin: string | null;
  locality: string | null;
  labGrown: boolean;
  certLab: Lab | null;
  certNumber: string | null;
  certImageUrl: string | null;
  /** The total for all the pieces. On request, only the seller is told it. */
  price: number | null;
  currency: string;
  priceOnRequest: boolean;
  market: string | null;
  stockNumber: string | null;
  photos: string[];
}

export interface Listing extends ListingFields {
  id: string;
  sellerId: string;
  seller: Company;
  status: ListingStatus;
  /** Only the seller is told why. */
  pausedReason: PauseReason | null;
  pricePerCarat: number | null;
  /** When it was first published. */
  publishedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface ListingChanges extends Partial<ListingFields> {
  status?: ListingStatus;
  /** The listing as the form found it, so that what was changed elsewhere since is kept. */
  basedOn?: ListingFields;
  /** Where both changed the same thing, this edit stands. */
  overrule?: boolean;
}

/** An approved seller, as the page of their stones introduces them. */
export interface SellerCompany extends Company {
  specialties: Species[];
  memberSince: Instant;
}
