import { PLANS } from '@/domain/member';
import { check, keyOf, number, object, uuid, type InferType } from '@/domain/validation';

const purchaseSchema = object({
  purchaseId: uuid().required(),
  plan: keyOf(PLANS).required(),
  expiresAt: number().integer().min(0).max(Date.UTC(9999, 0)).required(),
});

/** The sandbox store's receipts are unsigned, which is one reason why it never leaves dev/. */
export function writeSandboxReceipt({
  purchaseId,
  plan,
  expiresAt,
}: InferType<typeof purchaseSchema>): string {
  return ['sandbox', purchaseId, plan, expiresAt].join(':');
}

export function readSandboxReceipt(receipt: string) {
  const [issuer, purchaseId, plan, expiresAt] = receipt.split(':');
  const checked = check(purchaseSchema, { purchaseId, plan, expiresAt });
  return issuer === 'sandbox' && checked.ok
    ? { ...checked.value, expiresAt: new Date(checked.value.expiresAt) }
    : null;
}
