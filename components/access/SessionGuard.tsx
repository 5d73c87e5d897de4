import { Redirect, useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useIsSignedIn } from '@/hooks/useMe';
import { useAppDispatch } from '@/hooks/useStore';
import { returnToChanged } from '@/store/session';

/** Keeps guests on the sign-in screens and members off them, remembering a guest's deep link. */
export function SessionGuard({ forGuests, children }: { forGuests: boolean; children: ReactNode }) {
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const href = useUnstableGlobalHref();
  const [deepLink] = useState(isSignedIn || forGuests || href === '/' ? null : href);

  useEffect(() => {
    if (deepLink) dispatch(returnToChanged(deepLink));
  }, [dispatch, deepLink]);

  if (isSignedIn !== forGuests) return children;
  return isFocused && <Redirect href={isSignedIn ? '/' : '/welcome'} />;
}
