import type { Entitlement, StorePlan } from '@/api/billing';
import { api } from '@/api/client';
import { asFailure } from '@/api/failure';
import type { Services } from '@/api/services';
import type { Subscription } from '@/domain/member';

export const { useSupportQuery, useStorePlansQuery, useSyncSubscriptionMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      support: build.query<{ email: string }, void>({ query: () => ({ path: '/support' }) }),
      storePlans: build.query<StorePlan[], void>({
        async queryFn(_none, { extra }) {
          try {
            return { data: (await (extra as Services).billing?.getPlans()) ?? [] };
          } catch (error) {
            return { error: asFailure(error) };
          }
        },
      }),
      syncSubscription: build.mutation<Subscription | null, Entitlement>({
        query: (body) => ({ method: 'POST', path: '/subscription/sync', body }),
        invalidatesTags: ['Me', 'Stock'],
      }),
    }),
  });
