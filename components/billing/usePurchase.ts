import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Billing, Entitlement } from '@/api/billing';
import { useSyncSubscriptionMutation } from '@/api/endpoints/subscription';
import { asFailure } from '@/api/failure';
import type { Plan } from '@/domain/member';
import { toast } from '@/utils/toast';

/** Takes a purchase from the store to the server, holding on to it until the server has it. */
export function usePurchase(billing: Billing) {
  const { t } = useTranslation();
  const [sync] = useSyncSubscriptionMutation();
  const [busy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<{ message: string; unsynced?: Entitlement }>();

  async function report(entitlement: Entitlement | null) {
    const { data, error } = entitlement ? await sync(entitlement) : {};
    if (data?.active)
      return toast(t('billing.activated', { plan: t(`billing.plans.${data.plan}`) }));
    if (!entitlement || !error) return setTrouble({ message: t('billing.nothingToRestore') });
    const { status, message } = asFailure(error);
    const isFinal = status === 400 || status === 409;
    setTrouble(isFinal ? { message } : { message: t('billing.unsynced'), unsynced: entitlement });
  }

  async function attempt(step: () => Promise<void>) {
    setBusy(true);
    setTrouble(undefined);
    await step().catch(() => setTrouble({ message: t('billing.storeFailed') }));
    setBusy(false);
  }

  const unsynced = trouble?.unsynced;
  return {
    busy,
    trouble: trouble?.message,
    finishActivating: unsynced && (() => attempt(() => report(unsynced))),
    restore: () => attempt(async () => report(await billing.restore())),
    buy: (plan: Plan) =>
      attempt(async () => {
        const entitlement = await billing.purchase(plan);
        if (entitlement) await report(entitlement);
      }),
  };
}
