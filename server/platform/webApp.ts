import path from 'node:path';

import express, { Router } from 'express';

/** Serves the exported web app. Every screen's address answers with its one page. */
export function webApp(folder: string): Router {
  const hashedFiles = { immutable: true, maxAge: '1y', fallthrough: false };
  return Router()
    .use('/_expo', express.static(path.join(folder, '_expo'), hashedFiles))
    .use('/assets', express.static(path.join(folder, 'assets'), hashedFiles))
    .use(express.static(folder))
    .get('/{*screen}', (request, response, next) => {
      if (request.accepts('json', 'html') !== 'html') return next();
      response.sendFile('index.html', { root: folder });
    });
}
