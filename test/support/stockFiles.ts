import { fileForm } from '@/dev/apiClient';

export const RUBIES = { defaults: { species: 'ruby', currency: 'USD' } };

export const stockForm = (file, { defaults = {}, choices = undefined } = {}) =>
  fileForm(
    { defaults: JSON.stringify(defaults), ...(choices && { choices: JSON.stringify(choices) }) },
    Array.isArray(file) ? file.join('\n') : file,
    'stock.csv',
  );

/** A seller who can send a stock file, as its lines or as its bytes. */
export async function importingSeller(market) {
  const seller = await market.seller();
  const sending =
    (path) =>
    (file, settings = undefined) =>
      seller.post(path, stockForm(file, settings));
  return {
    ...seller,
    preview: sending('/imports/preview'),
    importFile: sending('/imports'),
    faultyRows: sending('/imports/faults'),
    stones: async () => (await seller.get('/listings/mine?limit=100')).items,
  };
}
