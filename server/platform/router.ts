import { Router, type Request } from 'express';

import { obstacleTo } from '@/domain/access';
import { LANGUAGES, type Language } from '@/domain/language';
import { UUID } from '@/domain/validation';

import type { Context } from './context';
import { notFound, Refusal } from './refusal';
import type { Caller, Route, RouteGate } from './route';

export type Authenticate = (ctx: Context, token: string) => Promise<Caller | null>;

export function languageOf(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}

export function enforceGate(gate: RouteGate, caller: Caller | null): void {
  if (gate === 'public') return;
  if (!caller) throw new Refusal(401, 'refusals.sign_in_required');
  const obstacle = obstacleTo(gate, caller);
  if (obstacle) throw new Refusal(403, `refusals.${obstacle}`);
}

function paramsOf(request: Request): Record<string, string> {
  const entries = Object.entries(request.params).map(([name, raw]) => {
    const value = String(raw);
    if (!/^id$|Id$/.test(name)) return [name, value];
    if (!UUID.test(value)) throw notFound();
    return [name, value.toLowerCase()];
  });
  return Object.fromEntries(entries);
}

export function createRouter(ctx: Context, routes: Route[], authenticate: Authenticate): Router {
  const router = Router();
  // Fixed paths go first, so that /listings/:id never takes /listings/facets.
  const ordered = routes.toSorted((a, b) => a.path.split(':').length - b.path.split(':').length);
  for (const { method, path, gate, handle } of ordered) {
    const verb = method.toLowerCase() as Lowercase<typeof method>;
    router[verb](path, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      const caller = token ? await authenticate(ctx, token) : null;
      enforceGate(gate, caller);
      if (Array.isArray(request.body)) throw new Refusal(400, 'refusals.malformed_request');
      const result = await handle({
        ctx,
        caller,
        language: languageOf(request),
        params: paramsOf(request),
        query: { ...request.query },
        body: request.body ?? {},
        request,
        response,
      });
      if (response.headersSent) return;
      if (result === undefined) response.status(204).end();
      else response.json(result);
    });
  }
  return router;
}
