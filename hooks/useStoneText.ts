import { useTranslation } from 'react-i18next';

import type { Listing, ListingFields } from '@/domain/listing';
import type { Variety } from '@/domain/vocabulary';

import { useFormat } from './useFormat';
import { useVocabulary } from './useVocabulary';

/** Enough of a listing to describe it, so that the editor can preview one that is not saved. */
export type Stone = ListingFields & Pick<Listing, 'pricePerCarat'>;

const SHORT_PART = 14;

export const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

/** A line breaks after a dot: never before one, nor inside "Sri Lanka". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts
    .flatMap((part) => (part ? [part.length > SHORT_PART ? part : unbroken(part)] : []))
    .join('\u00a0· ');

/** Varieties that are the trade's name for a colour, and say it more exactly than the hue does. */
// prettier-ignore
const TRADE_COLOURS: (Variety | null)[] = [
  'royal_blue', 'cornflower', 'padparadscha', 'teal', 'parti', 'pigeon_blood', 'muzo_green',
  'cobalt', 'lavender', 'lagoon', 'bi_colour', 'watermelon', 'santa_maria', 'imperial',
  'london_blue', 'swiss_blue', 'sky_blue', 'smoky', 'rose', 'black',
];

/** The lines by which a stone is described, the same on every screen. */
export function useStoneText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { term, country, varietyOfSpecies } = useVocabulary();

  const withWeight = (carat: number | null, name: string) =>
    carat ? t('common.stoneTitle', { carat: format.carat(carat), name }) : name;

  /** "3.04 ct Sapphire" */
  const title = ({ carat, species }: Pick<Stone, 'carat' | 'species'>) =>
    withWeight(carat, species ? term('species', species) : t('common.untitledStone'));

  return {
    title,
    /** "3.04 ct Royal Blue Sapphire" */
    fullTitle({ carat, species, variety }: Pick<Stone, 'carat' | 'species' | 'variety'>) {
      if (!species || !variety) return title({ carat, species });
      return withWeight(carat, varietyOfSpecies(variety, species));
    },
    /** "Cushion · Royal blue", "Oval · Green · Tsavorite", "Round · E · VS1" */
    look({ species, shape, colour, variety, clarity }: Stone) {
      const showsColour = colour && !TRADE_COLOURS.includes(variety);
      return dotted(
        shape && term('shape', shape),
        showsColour && term('colour', colour),
        variety && term('variety', variety),
        species === 'diamond' && clarity && term('clarity', clarity),
      );
    },
    /** "Untreated · Sri Lanka". Kashmir is priced as an origin of its own, so it stands for India. */
    provenance: ({ treatment, origin, locality }: Stone) =>
      dotted(
        term('treatment', treatment),
        origin && !/kashmir/i.test(locality ?? '') ? country(origin) : locality,
      ),
    /** "Pair · avg 1.20 ct", or null for a single stone. */
    lot({ pieces, carat }: Pick<Stone, 'pieces' | 'carat'>) {
      if (!(pieces > 1)) return null;
      const count = pieces === 2 ? term('lot', 'pair') : t('common.pieces', { pieces });
      return dotted(count, !!carat && t('common.average', { carat: format.carat(carat / pieces) }));
    },
    price({ price, priceOnRequest, currency }: Stone) {
      if (priceOnRequest) return t('common.onRequest');
      return price ? format.money(price, currency) : null;
    },
    perCarat: ({ pricePerCarat, priceOnRequest, currency }: Stone) =>
      pricePerCarat && !priceOnRequest ? format.perCarat(pricePerCarat, currency) : null,
  };
}
