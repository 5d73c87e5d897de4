import { useMeQuery } from '@/api/endpoints/auth';
import type { Me, Profile } from '@/domain/member';

import { useAppSelector } from './useStore';

export const useIsSignedIn = () => useAppSelector((state) => state.session.token !== null);

/** The query for the signed-in member. Behind `Gated`, its `data` is always there. */
export function useMe() {
  return useMeQuery(undefined, { skip: !useIsSignedIn(), refetchOnMountOrArgChange: 60 });
}

/** The signed-in member, on a screen behind any gate. */
export function useAccount(): Me {
  const { data } = useMe();
  if (!data) throw new Error('useAccount needs a gated screen.');
  return data;
}

/** Their profile, on a screen behind any gate but `account`. */
export function useProfile(): Profile {
  const { profile } = useAccount();
  if (!profile) throw new Error('useProfile needs a gate that asks for a profile.');
  return profile;
}
