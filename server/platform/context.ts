import type { Logger } from 'pino';

import type { Plan } from '@/domain/member';

import type { Database } from './database';
import type { FileStore } from './files';
import type { Mailer, SmsSender } from './mail';
import type { Settings } from './settings';
import type { SocketHub } from './socketHub';

export interface VerifiedPurchase {
  purchaseId: string;
  plan: Plan;
  expiresAt: Date;
}

/** The server's half of a store. It answers null for a receipt that the store did not issue. */
export interface ReceiptVerifier {
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** What an entry point chooses and hands to the server. */
export interface Services {
  settings: Settings;
  now(): Date;
  log: Logger;
  mailer: Mailer;
  files: FileStore;
  sms?: SmsSender;
  receipts?: ReceiptVerifier;
}

export interface JobSink {
  add(db: Database, queue: string, data: object): Promise<void>;
}

/** What every rule works with. Inside `transaction`, `db` is that transaction. */
export interface Context extends Services {
  db: Database;
  jobs: JobSink;
  sockets: SocketHub;
}
