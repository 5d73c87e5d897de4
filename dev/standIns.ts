import type { Services } from '@/server/platform/context';

import { readSandboxReceipt } from './sandboxReceipt';

/** What the dev server uses in place of the outside world. */
export const standIns = {
  mailer: {
    async send({ to, subject, text }) {
      console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
    },
  },
  sms: {
    async send({ to, text }) {
      console.log(`\nSMS to ${to}: ${text}\n`);
    },
  },
  receipts: { verify: async (receipt) => readSandboxReceipt(receipt) },
} satisfies Pick<Services, 'mailer' | 'sms' | 'receipts'>;
