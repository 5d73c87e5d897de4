import type { RequirementFields } from '@/domain/finder/types';
import type { Species } from '@/domain/vocabulary';

import type { Random } from '../random';
import { inventStone } from './stones';

// prettier-ignore
const IN_DEMAND: Species[] = [
  'sapphire', 'ruby', 'spinel', 'emerald', 'sapphire', 'spinel', 'diamond', 'ruby', 'tourmaline',
  'garnet', 'tanzanite', 'aquamarine', 'alexandrite',
];
const WEIGHTS = [0.3, 0.5, 0.75, 1, 1.5, 2, 2.5, 3, 4, 5, 7, 10, 15, 20, 30];
const NOTES = [
  'For an engagement ring. Please say how it looks in daylight.',
  'Client is waiting. We would want it on memo for a week.',
  'No windows, and no zoning face up.',
  'For a repeat collection, so steady supply matters more than the lowest price.',
  'Centre stone for a pendant. A lively, open colour, nothing inky.',
  'Happy to see stones that are not certified yet.',
];

/** What a buyer might ask for: a believable stone, loosened into ranges and lists. */
export function inventWant(random: Random): Omit<RequirementFields, 'deadline'> {
  const species = random.favour(IN_DEMAND);
  const stone = inventStone(random, species, 'USD');
  const other = inventStone(random, species, 'USD');
  const sometimes = <Value>(chance: number, ...values: (Value | null)[]) =>
    random.chance(chance) ? [...new Set(values)].filter((value) => value !== null) : [];
  const carat = stone.carat ?? 1;
  const budget = random.chance(0.75) ? (stone.price ?? 0) : 0;
  const share = (fraction: number) => Math.round(+(budget * fraction).toPrecision(2)) || null;

  return {
    species,
    varieties: sometimes(0.7, stone.variety),
    shapes: sometimes(0.85, stone.shape, ...sometimes(0.5, other.shape)),
    caratMin: WEIGHTS.findLast((weight) => weight <= carat * 0.95) ?? 0.1,
    caratMax: WEIGHTS.find((weight) => weight >= carat * 1.1) ?? 100,
    colours: sometimes(stone.variety ? 0 : 0.5, stone.colour),
    clarities: sometimes(species === 'diamond' ? 0 : 0.25, 'loupe_clean', 'eye_clean'),
    treatments: sometimes(stone.treatment === 'unknown' ? 0 : 0.55, 'none', stone.treatment),
    origins: sometimes(0.35, stone.origin),
    certLabs: sometimes(0.15, stone.certLab, other.certLab),
    markets: [],
    labGrown: stone.labGrown,
    quantity: stone.pieces,
    budgetMin: random.chance(0.4) ? share(0.7) : null,
    budgetMax: share(1.25),
    currency: 'USD',
    notes: random.chance(0.6) ? random.pick(NOTES) : '',
  };
}
