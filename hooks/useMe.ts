import { useMeQuery } from '@/api/endpoints/auth';

import { useAppSelector } from './useStore';

export const useIsSignedIn = () => useAppSelector((state) => state.session.token !== null);

/** The query for the signed-in member. Behind `Gated`, its `data` is always there. */
export function useMe() {
  return useMeQuery(undefined, { skip: !useIsSignedIn(), refetchOnMountOrArgChange: 60 });
}
