import { use, type ReactNode } from 'react';

import { SellerInvitation } from '@/components/joining/SellerInvitation';
import { QueryView, Screen } from '@/components/ui';
import { obstacleTo, type Gate, type Obstacle } from '@/domain/access';
import { useMe } from '@/hooks/useMe';
import { TabEdgeContext } from '@/hooks/useScreenInsets';

import { Locked } from './Locked';

function explain(obstacle: Obstacle, name: string) {
  if (obstacle === 'seller_approval_required' || obstacle === 'pro_required')
    return <SellerInvitation />;
  return <Locked obstacle={obstacle} name={name} />;
}

/** Shows a screen to those whom the server would let in, and tells everyone else why not. */
export function Gated({
  gate,
  title,
  children,
}: {
  gate: Gate;
  title: string;
  children: ReactNode;
}) {
  const me = useMe();
  const hasTabs = use(TabEdgeContext) !== null;
  const obstacle = me.data && obstacleTo(gate, me.data);
  if (obstacle === null) return children;
  return (
    <Screen title={title} back={hasTabs ? undefined : '/account'}>
      <QueryView query={me}>{() => obstacle && explain(obstacle, title)}</QueryView>
    </Screen>
  );
}
