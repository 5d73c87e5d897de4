import type { Listing } from '../listing';
import type { Company } from '../member';
import type { Clarity, Colour, Lab, Shape, Species, Treatment, Variety } from '../vocabulary';
import type { Instant, Page, PlainDate } from '../wire';
import type { RequirementStatus, ResponseStatus } from './statuses';

/** All that decides whether a stone matches. An empty list allows anything; bounds are inclusive. */
export interface Criteria {
  species: Species;
  varieties: Variety[];
  shapes: Shape[];
  caratMin: number;
  caratMax: number;
  colours: Colour[];
  clarities: Clarity[];
  treatments: Treatment[];
  origins: string[];
  certLabs: Lab[];
  markets: string[];
  labGrown: boolean;
}

/** Enough of a requirement to name it. */
export type RequirementName = Pick<Criteria, 'species' | 'varieties' | 'caratMin' | 'caratMax'>;

export interface RequirementFields extends Criteria {
  quantity: number;
  /** Budgets are totals, for the whole quantity. */
  budgetMin: number | null;
  budgetMax: number | null;
  currency: string;
  /** The last day for responses, in the buyer's time zone. */
  deadline: PlainDate;
  notes: string;
}

export interface Requirement extends RequirementFields {
  id: string;
  buyerId: string;
  buyer: Company;
  status: RequirementStatus;
  timeZone: string;
  closesAt: Instant;
  createdAt: Instant;
}

/** A requirement as its buyer sees it. */
export interface OwnRequirement extends Requirement {
  /** Withdrawn responses are not counted. */
  responseCount: number;
  undecidedCount: number;
}

export const OWN_VIEWS = ['open', 'ended'] as const;
export type OwnView = (typeof OWN_VIEWS)[number];

/** A seller's response. The platform's own `Response` has taken that name. */
export interface Offer {
  id: string;
  requirementId: string;
  sellerId: string;
  seller: Company;
  listingId: string | null;
  listing: Listing | null;
  offeredPrice: number | null;
  /** The total that stands: `offeredPrice`, or else what the listing asked when it was offered. */
  price: number | null;
  carat: number | null;
  pricePerCarat: number | null;
  currency: string;
  note: string;
  status: ResponseStatus;
  /** Rises whenever the seller changes the offer or sends it again. */
  version: number;
  threadId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A requirement as a seller sees it, with the reasons why it is in their Incoming. */
export interface IncomingRequirement extends Requirement {
  /** How many of the seller's stones match, and the covers of the first few. */
  matchCount: number;
  matchPhotos: string[];
  isSpecialty: boolean;
  /** Neither opened nor answered yet. */
  isNew: boolean;
  response: Offer | null;
}

export const INCOMING_VIEWS = ['unanswered', 'answered'] as const;
export type IncomingView = (typeof INCOMING_VIEWS)[number];

/** What is on sale now for some criteria. */
export interface MatchPreview {
  stones: number;
  sellers: number;
  photos: string[];
}

export interface MatchPage extends Page<Listing> {
  total: number;
}
