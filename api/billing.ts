import type { Plan } from '@/domain/member';

export interface StorePlan {
  id: Plan;
  price: number;
  currency: string;
}

/** The store's proof of a purchase. Only the server can read it. */
export interface Entitlement {
  receipt: string;
}

/** The app's half of a store. A failure rejects. */
export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  /** Null when the member cancels. */
  purchase(planId: Plan): Promise<Entitlement | null>;
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
}
