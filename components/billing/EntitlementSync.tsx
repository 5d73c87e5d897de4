import { useEffect } from 'react';

import { useSyncSubscriptionMutation } from '@/api/endpoints/subscription';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';

/**
 * Tells the server what the store holds, at each start and whenever the plan runs out. That picks
 * up renewals, and a purchase made just before the app was closed.
 */
export function EntitlementSync() {
  const { billing } = useServices();
  const [sync] = useSyncSubscriptionMutation();
  const { profile, subscription } = useMe().data ?? {};
  const [memberId, isActive] = [profile?.id, subscription?.active];

  useEffect(() => {
    if (!memberId) return;
    // Nobody asked for this, so a store that is away is not worth a message. Restore gives one.
    billing?.currentEntitlement().then(
      (entitlement) => entitlement && sync(entitlement),
      () => {},
    );
  }, [billing, sync, memberId, isActive]);

  return null;
}
