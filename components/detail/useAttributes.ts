import { useTranslation } from 'react-i18next';

import type { Listing } from '@/domain/listing';
import { hasAtMostDecimals } from '@/domain/numbers';
import { useFormat } from '@/hooks/useFormat';
import { dotted, useStoneText } from '@/hooks/useStoneText';
import { useVocabulary } from '@/hooks/useVocabulary';

/** The one order in which every stone is described. */
// prettier-ignore
export const ATTRIBUTES = [
  'species', 'variety', 'shape', 'carat', 'measurements', 'colour', 'clarity', 'treatment',
  'origin', 'growth', 'certLab', 'certNumber', 'price', 'pricePerCarat', 'market', 'seller',
  'stockNumber',
] as const;
export type Attribute = (typeof ATTRIBUTES)[number];

/** Words each attribute of a listing. Null means that the seller has not stated it. */
export function useAttributes() {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useStoneText();
  const { term, country } = useVocabulary();

  function measurements({ lengthMm, widthMm, depthMm }: Listing): string | null {
    const sides = [lengthMm, widthMm, depthMm];
    // A missing side keeps its place, or a depth would be read as a width.
    const stated = sides.slice(0, sides.map(Boolean).lastIndexOf(true) + 1);
    const decimals = stated.every((side) => hasAtMostDecimals(side ?? 0, 1)) ? 1 : 2;
    const size = stated
      .map((side) => side?.toFixed(decimals).replace('.', format.decimalMark) ?? '–')
      .join(' × ');
    return size ? t('stone.millimetres', { size }) : null;
  }

  function pricePerCarat(stone: Listing): string | null {
    if (stone.priceOnRequest) return t('common.onRequest');
    return stone.pricePerCarat ? format.money(stone.pricePerCarat, stone.currency) : null;
  }

  return (stone: Listing): Record<Attribute, string | null> => ({
    species: stone.species && term('species', stone.species),
    variety: stone.variety && term('variety', stone.variety),
    shape: stone.shape && term('shape', stone.shape),
    carat: stone.carat
      ? dotted(format.carat(stone.carat), text.lot(stone) ?? t('stone.onePiece'))
      : null,
    measurements: measurements(stone),
    colour: stone.colour && term('colour', stone.colour),
    clarity: stone.clarity && term('clarity', stone.clarity),
    treatment: dotted(term('treatment', stone.treatment), stone.treatmentNote),
    origin: dotted(stone.origin && country(stone.origin), stone.locality) || null,
    growth: t(stone.labGrown ? 'common.labGrown' : 'stone.natural'),
    certLab: stone.certLab && term('certLab', stone.certLab),
    certNumber: stone.certNumber,
    price: text.price(stone),
    pricePerCarat: pricePerCarat(stone),
    market: stone.market && country(stone.market),
    seller: stone.seller.companyName,
    stockNumber: stone.stockNumber,
  });
}
