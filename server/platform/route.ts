import type { Request, Response } from 'express';

import type { Gate } from '@/domain/access';
import type { Language } from '@/domain/language';
import type { Me, Profile } from '@/domain/member';

import type { Context } from './context';

export interface Caller extends Me {
  sessionId: string;
}

/** A caller who has finished onboarding. */
export type Member = Caller & { profile: Profile };

/** `public` lets anyone in, and still says who they are when they carry a good token. */
export type RouteGate = Gate | 'public';

type CallerAt<G extends RouteGate> = G extends 'public'
  ? Caller | null
  : G extends 'account'
    ? Caller
    : Member;

type ParamsOf<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamsOf<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface Call<G extends RouteGate = RouteGate, Param extends string = string> {
  ctx: Context;
  caller: CallerAt<G>;
  language: Language;
  /** `id`, and any name that ends in `Id`, is known to be a lower-case UUID. */
  params: Record<Param, string>;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  request: Request;
  response: Response;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Route {
  method: Method;
  path: string;
  gate: RouteGate;
  handle(call: Call): Promise<unknown>;
}

/**
 * Declares a route, which cannot be done without naming its gate. What `handle` returns is sent
 * as JSON; nothing is a 204, unless it has answered by itself.
 */
export function route<Path extends string, G extends RouteGate>(
  method: Method,
  path: Path,
  gate: G,
  handle: (call: Call<G, ParamsOf<Path>>) => Promise<unknown>,
): Route {
  return { method, path, gate, handle: handle as Route['handle'] };
}
