import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { WayOut } from '@/components/joining/WayOut';
import { QueryView, Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { returnToChanged } from '@/store/session';

import { landingOf } from './landingOf';

/** Sends a signed-in member to where they belong. */
export function Landing() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useMe();
  const returnTo = useAppSelector((state) => state.session.returnTo);
  useEffect(() => () => void dispatch(returnToChanged(null)), [dispatch]);
  return (
    <Screen title={t('common.brand')}>
      <QueryView query={me}>{(data) => <Redirect href={landingOf(data, returnTo)} />}</QueryView>
      {me.isError && <WayOut />}
    </Screen>
  );
}
