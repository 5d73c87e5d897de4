import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { LIMITS } from '@/domain/limits';

import { routes } from './features';
import { authenticate } from './features/members/sessions';
import type { Context } from './platform/context';
import { errorHandler } from './platform/errorHandler';
import { notFound } from './platform/refusal';
import { createRouter } from './platform/router';
import { webApp } from './platform/webApp';

export interface WebOptions {
  /** The exported web app, to serve beside the API. */
  webFolder?: string;
  /** Where the web app is served from, when that is not this server. */
  appOrigins?: string[];
}

function securityHeaders({ settings }: Context, { appOrigins }: WebOptions): RequestHandler {
  const { protocol, origin } = new URL(settings.publicUrl);
  const secure = protocol === 'https:';
  return helmet({
    strictTransportSecurity: secure,
    crossOriginResourcePolicy: { policy: appOrigins ? 'cross-origin' : 'same-origin' },
    contentSecurityPolicy: {
      directives: {
        // Picked photos are previewed and read from blob: and data: addresses.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', origin.replace(/^http/, 'ws')],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}

function requestLog({ log }: Context): RequestHandler {
  return ({ method, path }, response, next) => {
    const started = performance.now();
    response.once('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({ method, path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}

export function createApp(ctx: Context, web: WebOptions): Express {
  const app = express();
  app.set('trust proxy', ctx.settings.trustedProxies);
  app.set('etag', false);
  app.use(requestLog(ctx), securityHeaders(ctx, web), compression());
  if (web.appOrigins) app.use(cors({ origin: web.appOrigins, maxAge: 3600 }));
  app.use(express.json({ limit: `${LIMITS.jsonKilobytes}kb` }));
  app.use(createRouter(ctx, routes, authenticate));
  if (web.webFolder) app.use(webApp(web.webFolder));
  app.use((_request, _response, next) => next(notFound()));
  app.use(errorHandler(ctx.log));
  return app;
}
