import type { Backend } from './backend';
import type { Billing } from './billing';
import type { ChatSocket } from './chatSocket';

/** What an entry point hands to the app. Without `billing`, membership is arranged by invoice. */
export interface Services {
  backend: Backend;
  socket: ChatSocket;
  billing?: Billing;
}
