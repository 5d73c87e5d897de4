import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '@/components/ui';
import { obstacleTo } from '@/domain/access';
import type { Me } from '@/domain/member';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { returnToChanged } from '@/store/session';

import { WAY_PAST } from './Gated';

function landingOf(me: Me, returnTo: string | null) {
  const obstacle = obstacleTo('member', me);
  if (obstacle) return WAY_PAST[obstacle];
  return returnTo ?? (me.profile?.activeRole === 'seller' ? '/seller' : '/discover');
}

/** Sends a signed-in member to Onboarding, Verification, the Paywall or Home. */
export function Landing() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const returnTo = useAppSelector((state) => state.session.returnTo);
  useEffect(() => () => void dispatch(returnToChanged(null)), [dispatch]);
  return (
    <Screen title={t('common.brand')}>
      <QueryView query={useMe()}>{(me) => <Redirect href={landingOf(me, returnTo)} />}</QueryView>
    </Screen>
  );
}
