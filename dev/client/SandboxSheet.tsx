import { useImperativeHandle, useState, type Ref } from 'react';

import { Banner, Button, Sheet } from '@/components/ui';
import type { Plan } from '@/domain/member';

import type { SandboxCommand } from './sandboxStore';

const MINUTE_MS = 60_000;
const MONTH_MS = 30 * 24 * 60 * MINUTE_MS;

export interface SandboxSheetHandle {
  ask(plan: Plan): Promise<SandboxCommand>;
}

export function SandboxSheet({ ref }: { ref: Ref<SandboxSheetHandle> }) {
  const [asked, setAsked] = useState<{ plan: Plan; resolve(command: SandboxCommand): void }>();
  useImperativeHandle(ref, () => ({
    ask: (plan) => new Promise((resolve) => setAsked({ plan, resolve })),
  }));

  const commanding = (command: SandboxCommand) => () => {
    setAsked(undefined);
    asked?.resolve(command);
  };

  return (
    <Sheet visible={!!asked} title="Sandbox store" onClose={commanding('cancel')}>
      <Banner
        icon="flask-outline"
        message={`Nothing is charged. Choose how this purchase of the ${asked?.plan} plan ends.`}
      />
      <Button label="Pay for a month" onPress={commanding({ lastingMs: MONTH_MS })} />
      <Button
        variant="outlined"
        label="Pay, and expire in a minute"
        onPress={commanding({ lastingMs: MINUTE_MS })}
      />
      <Button
        variant="tinted"
        tone="danger"
        label="Fail the payment"
        onPress={commanding('fail')}
      />
      <Button variant="plain" label="Cancel" onPress={commanding('cancel')} />
    </Sheet>
  );
}
