import { BLANK_LISTING, type ListingFields } from '@/domain/listing';
import { totalPrice } from '@/domain/money';
import {
  DIAMOND_CLARITIES,
  DIAMOND_COLOURS,
  type Clarity,
  type Colour,
  type Shape,
  type Species,
  type Variety,
} from '@/domain/vocabulary';

import type { Random } from '../random';
import { GEM_MARKETS, UNITS_PER_DOLLAR, type GemMarket } from './market';
import renders from './pictures/stones.json';

const asKey = (words: string) => words.replaceAll(' ', '_');

/** The stones that have pictures. Every sample listing is one of these, so the two agree. */
const MODELS = renders.map(({ species, variety, colour, shape, pictures }) => ({
  species: species as Species,
  variety: variety ? (asKey(variety) as Variety) : null,
  colour: asKey(colour) as Colour,
  shape: shape as Shape,
  pictures,
}));

const LENGTH_TO_WIDTH: Partial<Record<Shape, number>> = {
  oval: 1.33,
  cushion: 1.12,
  emerald: 1.38,
  pear: 1.5,
  marquise: 2,
  baguette: 2.1,
};
const GEM_CLARITIES: Clarity[] = ['eye_clean', 'slightly_included', 'loupe_clean', 'included'];

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

function measure(random: Random, shape: Shape, caratEach: number, { density }: GemMarket) {
  const ratio = LENGTH_TO_WIDTH[shape] ?? 1;
  const depthRatio = random.around(0.65, 0.05);
  const width = Math.cbrt(caratEach / (ratio * depthRatio * density * 0.002));
  return {
    lengthMm: rounded(width * ratio, 1),
    widthMm: rounded(width, 1),
    depthMm: rounded(width * depthRatio, 1),
  };
}

function dollarsPerCarat(
  random: Random,
  stone: ListingFields,
  caratEach: number,
  market: GemMarket,
): number {
  const premiums = [
    (caratEach / market.carat) ** (market.perCarat > 600 ? 0.7 : 0.2),
    stone.treatment === 'none' && market.treatments[0] !== 'none' ? 1.5 : 1,
    stone.locality === 'Kashmir' ? 12 : 1,
    stone.origin === 'MM' || stone.origin === 'CO' ? 1.6 : 1,
    stone.clarity === 'included' ? 0.55 : 1,
    stone.labGrown ? 0.05 : 1,
  ];
  return premiums.reduce((price, premium) => price * premium, random.around(market.perCarat, 0.2));
}

/** A believable stone. Its `photos` are the names of files in pictures/. */
export function inventStone(random: Random, species: Species, currency: string): ListingFields {
  const { pictures, ...model } = random.favour(MODELS.filter((one) => one.species === species));
  const market = GEM_MARKETS[model.variety ?? species] ?? (GEM_MARKETS[species] as GemMarket);
  const isDiamond = species === 'diamond';
  const labGrown = random.chance(isDiamond ? 0.14 : 0);
  const pieces = random.chance(0.88) ? 1 : random.favour([2, 2, 8, 20, 40]);
  const caratEach = Math.max(0.1, random.around(market.carat / Math.min(pieces, 6) ** 0.9, 0.5));
  const carat = rounded(caratEach * pieces, 2);
  const place =
    labGrown || random.chance(isDiamond ? 0.6 : 0.05) ? '' : random.favour(market.origins);
  const treatment = place.includes('Kashmir') ? 'none' : random.favour(market.treatments);
  const certified = pieces <= 2 && random.chance(market.perCarat > 1000 ? 0.75 : 0.2);

  const stone: ListingFields = {
    ...BLANK_LISTING,
    ...model,
    ...measure(random, model.shape, caratEach, market),
    ...{ carat, pieces, treatment, labGrown, currency },
    colour: model.colour === 'colourless' ? random.pick(DIAMOND_COLOURS.slice(0, 7)) : model.colour,
    clarity: isDiamond ? random.pick(DIAMOND_CLARITIES.slice(1, 8)) : random.favour(GEM_CLARITIES),
    treatmentNote:
      treatment === 'oil'
        ? random.favour(['Minor oil', 'Moderate oil', 'Insignificant oil'])
        : null,
    origin: place.slice(0, 2) || null,
    locality: place.slice(3) || null,
    certLab: certified ? random.favour(market.labs) : null,
    certNumber: certified ? `SPECIMEN-${String(random.whole(1, 999_999)).padStart(6, '0')}` : null,
    photos: pictures,
  };
  const dollars = dollarsPerCarat(random, stone, caratEach, market);
  const perCarat = Number((dollars * (UNITS_PER_DOLLAR[currency] ?? 1)).toPrecision(2));
  return {
    ...stone,
    price: Math.round(totalPrice(perCarat, carat, currency)),
    priceOnRequest: random.chance(dollars * carat > 50_000 ? 0.6 : 0.04),
  };
}
