import { isValid, parseISO } from 'date-fns';
import { eq } from 'drizzle-orm';

import { addressSchema } from '@/domain/credentials';
import { PLANS } from '@/domain/member';
import { isOneOf } from '@/domain/text';
import { check } from '@/domain/validation';

import { cancelCodes } from './features/auth/codes';
import { recordInvoice } from './features/billing/recording';
import type { BillingContext } from './features/billing/standing';
import { accessChanged } from './features/members/sessions';
import { profiles, users } from './features/members/tables';
import { transaction } from './platform/database';
import { SetupError } from './platform/setupError';

const USAGE = `Usage:
  npm run admin -- reviewer EMAIL [--revoke]
  npm run admin -- plan EMAIL buyer|pro UNTIL
  npm run admin -- email EMAIL NEW_EMAIL`;

/** Does its work and says what came of it. */
type Command = (ctx: BillingContext) => Promise<string>;

const tidyAddress = (email: string) => email.trim().toLowerCase();

async function findMember({ db }: BillingContext, email: string) {
  const [member] = await db
    .select({ id: profiles.id, confirmedAt: users.emailConfirmedAt })
    .from(users)
    .leftJoin(profiles, eq(profiles.id, users.id))
    .where(eq(users.email, tidyAddress(email)));
  if (!member) throw new SetupError(`No member has the address ${email}.`);
  if (!member.id) throw new SetupError(`${email} has not filled in their company details yet.`);
  // Anyone can sign up under any address, so an unconfirmed one is given nothing.
  if (!member.confirmedAt)
    throw new SetupError(`${email} must first confirm their address with the mailed code.`);
  return member.id;
}

function setReviewer(email: string, isReviewer: boolean): Command {
  return async (ctx) => {
    const id = await findMember(ctx, email);
    await ctx.db.update(profiles).set({ isReviewer }).where(eq(profiles.id, id));
    await accessChanged.send(ctx, { memberId: id });
    return `${email} is ${isReviewer ? 'now' : 'no longer'} a reviewer.`;
  };
}

/** Codes already mailed to either address stop working. */
function changeAddress(email: string, typed: string): Command {
  const checked = check(addressSchema, { email: typed });
  if (!checked.ok) throw new SetupError(`"${typed}" is not an email address.`);
  const address = checked.value.email;
  return (ctx) =>
    transaction(ctx, async (tx) => {
      const id = await findMember(tx, email);
      if (await tx.db.$count(users, eq(users.email, address)))
        throw new SetupError(`${address} already has an account.`);
      await tx.db.update(users).set({ email: address }).where(eq(users.id, id));
      for (const one of [tidyAddress(email), address]) await cancelCodes(tx, one);
      await accessChanged.send(tx, { memberId: id });
      return `${email} now signs in as ${address}.`;
    });
}

/** A date means the end of that day in UTC, and a time with no zone is UTC too. */
function readUntil(text: string): Date {
  const [, date, time = 'T23:59:59.999', zone = 'Z'] =
    text.match(/^(\d{4}-\d\d-\d\d)(T[\d:.]+)?(Z|[+-][\d:]+)?$/) ?? [];
  const until = parseISO(`${date}${time}${zone}`);
  if (!isValid(until))
    throw new SetupError(`"${text}" is not an ISO date or instant, such as 2030-12-31.`);
  return until;
}

export function readCommand([name, email, ...rest]: string[]): Command {
  if (name === 'reviewer' && email && rest.every((flag) => flag === '--revoke')) {
    return setReviewer(email, rest.length === 0);
  }
  if (name === 'email' && email && rest[0] && rest.length === 1)
    return changeAddress(email, rest[0]);
  const [plan, untilText] = rest;
  if (name !== 'plan' || !email || !isOneOf(PLANS, plan) || !untilText || rest.length > 2)
    throw new SetupError(USAGE);
  const until = readUntil(untilText);
  return async (ctx) => {
    const subscription = await recordInvoice(ctx, await findMember(ctx, email), plan, until);
    return subscription?.active
      ? `${email} has the ${subscription.plan} plan until ${subscription.expiresAt}.`
      : `${email} has no active plan.`;
  };
}
