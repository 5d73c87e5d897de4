import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accents.
const normalised = (password: string) => password.normalize('NFKC');

/** argon2id, at the library's defaults. */
export const hashPassword = (password: string) => hash(normalised(password));

let decoyHash: Promise<string> | undefined;

/** Takes as long without a stored hash as with one, so timing does not tell who is a member. */
export async function passwordMatches(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  return verify(stored ?? (await decoyHash), normalised(password));
}
