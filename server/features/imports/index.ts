import { sendCsv } from '@/server/platform/csv';
import type { Feature } from '@/server/platform/feature';
import { route } from '@/server/platform/route';

import { exportRows } from './exporting';
import { storedStock } from './storedStock';

export const imports: Feature = {
  routes: [
    route('GET', '/listings/export', 'seller', async ({ ctx, caller, response }) =>
      sendCsv(response, 'brifka-stock.csv', exportRows(await storedStock(ctx, caller.id))),
    ),
  ],
};
