import type { Treatment } from './attributes';
import type { Species } from './species';
import type { Synonyms } from './synonyms';

/**
 * What a phrase says of treatment. Some say less than a listing does: `no_heat` and `no_oil` deny
 * one treatment only, `filler` admits oil or resin, and `treated` admits anything.
 */
export type TreatmentClaim = Treatment | 'no_heat' | 'no_oil' | 'filler' | 'treated';

export const TREATMENT_WORDS: Synonyms<TreatmentClaim> = {
  none: `none, no treatment, not treated, non treated, without treatment, no enhancement,
    not enhanced, unenhanced, non traitée, sans traitement, 未处理, 未经处理, 无优化`,
  no_heat: `nh, nte, unheated, unheat, no heat, no heated, no heating, not heated, non heated,
    non heat, never heated, without heat, no heat treatment, not heat treated,
    no indication of heating, no indications of heating, non chauffé, non chauffée, pas chauffé,
    sans chauffe, 无烧, 無燒, 未加热, 无加热, 未经加热, ไม่เผา, ไม่ผ่านการเผา, พลอยสด, สด`,
  no_oil: `no oil, non oil, not oiled, unoiled, without oil, oil free, sans huile, non huilé,
    non huilée, 无油, ไม่แช่น้ำมัน, ไม่มีน้ำมัน`,
  heat: `heat, heating, heat treated, heat treatment, heat only, normal heat, traditional heat, te,
    te1, te2, h(a), h(b), chauffée, 有烧, 烧, เผาเก่า`,
  oil: `oil, cedar oil, insignificant oil, minor oil, moderate oil, significant oil, huile, huilée,
    微油, 极微油, 中油, 注油, น้ำมัน`,
  filler: 'f1, f2, f3, insignificant, minor, moderate',
  treated: 'treated, enhanced, traité, traitée',
  other: `clarity enhanced, h(c), h(d), h(be), te3, te4, te5, beryllium, beryllium heated,
    glass filled, glass, lead glass, lead glass filled, fracture filled, filled, filling, resin,
    opticon, coloured oil, colored oil, green oil, dyed, dye, irradiated, irradiation, coated,
    coating, diffusion, diffused, hpht, laser drilled, résine, teinté, irradié, 充填, 染色, 辐照, 扩散,
    เผาใหม่, อุดแก้ว, ย้อมสี, ฉายรังสี`,
};

/** Too short to trust outside a column of treatments. U is diffusion, and not "unheated". */
export const TREATMENT_CODES: Synonyms<TreatmentClaim> = {
  none: 'n',
  heat: 'h',
  filler: 'o',
  other: 'f, d, r, u, e, ce, be, gf, ld',
};

const MOST_SERIOUS_FIRST = [
  'other',
  'treated',
  'oil',
  'filler',
  'heat',
  'unknown',
  'none',
] as const;

/** One stone's treatment, from all that is said of it. A wrong `none` would misdescribe it. */
export function decideTreatment(claims: TreatmentClaim[], species?: Species | null): Treatment {
  const decisive = MOST_SERIOUS_FIRST.find((claim) => claims.includes(claim));
  if (decisive) return decisive === 'filler' || decisive === 'treated' ? 'other' : decisive;
  const usualDenial = species === 'emerald' ? 'no_oil' : 'no_heat';
  return claims.includes(usualDenial) ? 'none' : 'unknown';
}
