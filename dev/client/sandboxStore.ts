import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Billing, StorePlan } from '@/api/billing';
import { writeSandboxReceipt } from '@/dev/sandboxReceipt';
import type { Plan } from '@/domain/member';

const RECEIPT_KEY = 'sandbox-store.receipt';

const PLANS: StorePlan[] = [
  { id: 'buyer', price: 49, currency: 'USD' },
  { id: 'pro', price: 129, currency: 'USD' },
];

export type SandboxCommand = { lastingMs: number } | 'cancel' | 'fail';

/** A store that charges nothing, and does with each purchase what `ask` commands. */
export function createSandboxStore(ask: (plan: Plan) => Promise<SandboxCommand>): Billing {
  async function latest() {
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    return receipt ? { receipt } : null;
  }

  return {
    getPlans: async () => PLANS,
    restore: latest,
    currentEntitlement: latest,
    async purchase(plan) {
      const command = await ask(plan);
      if (command === 'cancel') return null;
      if (command === 'fail') throw new Error('The sandbox store failed, as commanded.');
      const expiresAt = Date.now() + command.lastingMs;
      await AsyncStorage.setItem(
        RECEIPT_KEY,
        writeSandboxReceipt({ purchaseId: randomUUID(), plan, expiresAt }),
      );
      return latest();
    },
  };
}
