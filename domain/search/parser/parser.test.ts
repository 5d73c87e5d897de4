import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/domain/language';
import { termName } from '@/domain/vocabulary/lexicon';

import { parseSearch } from '.';
import { mergeFilters } from '../criteria';
import { CHOICES } from '../filters';
import { checkFilters, filtersToParams } from '../params';

/** Each line is what is typed, an arrow, and the filters as a query string. */
function reads(table, options = {}) {
  const rows = table.trim().split('\n');
  test.each(rows.map((row) => row.trim().split(' → ')))('%s', (typed, query) => {
    const expected = Object.fromEntries(query.split('&').map((pair) => pair.split('=')));
    expect(filtersToParams(parseSearch(typed, options))).toEqual(expected);
  });
}

describe('shorthand and plurals', () =>
  reads(`
    2ct+ NH ceylon royal blue cushion GRS → species=sapphire&variety=royal_blue&caratMin=2&treatment=none&origin=LK&shape=cushion&certLab=grs
    moz rubies 3-4ct unheated ovals → species=ruby&origin=MZ&caratMin=3&caratMax=4&treatment=none&shape=oval
    pair 8x6 oval tsav → species=garnet&variety=tsavorite&lot=pair&lengthMm=8&widthMm=6&shape=oval
    need a SL sapp w/ SSEF or Gübelin report → species=sapphire&origin=LK&certLab=ssef,gubelin
    natural ruby → species=ruby
    CVD diamond, POA → species=diamond&labGrown=true&priceOnRequest=true
    thai ruby in hong kong → species=ruby&origin=TH&market=HK
    kashmir or ceylon → locality=kashmir&origin=LK
    jade cabs 40 pcs → species=jadeite,nephrite&shape=cabochon&lot=parcel`));

describe('words with two meanings', () =>
  reads(`
    emerald cut sapphire → species=sapphire&shape=emerald
    lab diamond emerald → species=diamond&shape=emerald&labGrown=true
    emerald or diamond → species=emerald,diamond
    black opal → species=opal&variety=black
    black diamond → species=diamond&colour=black
    lavender sapphire → species=sapphire&colour=violet
    fire agate → species=chalcedony&variety=fire
    ruby H → species=ruby&treatment=heat
    diamond H → species=diamond&colour=h
    I want a diamond → species=diamond`));

describe('treatments', () =>
  reads(`
    zambian emerald 5ct up minor oil → species=emerald&origin=ZM&caratMin=5&treatment=oil
    NH, minor oil → treatment=oil
    emerald no oil or minor oil → species=emerald&treatment=none,oil
    unheated emerald → species=emerald&treatmentNot=heat
    heat or no heat → treatment=heat,none
    not heated or treated → treatment=none&treatmentNot=heat,oil,other
    no heat, glass filled → treatment=other
    must be heated → treatment=heat
    un-heated → treatment=none
    no heat or diffusion → treatment=none&treatmentNot=other`));

describe('typos', () =>
  reads(`
    emerlad colombain → species=emerald&origin=CO
    pigeon blod from mozambiqe → species=ruby&variety=pigeon_blood&origin=MZ
    sri lnka saphires unheatd → origin=LK&species=sapphire&treatment=none
    alexandr → species=alexandrite
    uncoated topaz → species=topaz&text=uncoated`));

describe('weights', () =>
  reads(`
    5 ct → caratMin=5&caratMax=5.99
    1.20 ct → caratMin=1.2&caratMax=1.29
    2.00cts → caratMin=2&caratMax=2.09
    ruby 3 → species=ruby&caratMin=3&caratMax=3.99
    between two and three carats → caratMin=2&caratMax=3
    3ct–2ct → caratMin=2&caratMax=3
    .5-.7 → caratMin=0.5&caratMax=0.7
    1 or 2 ct → caratMin=1&caratMax=2.99
    >2ct <5ct → caratMin=2&caratMax=5
    no less than 2ct → caratMin=2
    2ct and below → caratMax=2
    around 2ct → caratMin=1.8&caratMax=2.2
    50 pts → caratMin=0.5&caratMax=0.59
    over 1 1/2 ct → caratMin=1.5
    pair 2-3ct each → lot=pair&caratMin=4&caratMax=6`));

describe('prices', () =>
  reads(`
    pad 1,5-2 ct under $3k/ct → species=sapphire&variety=padparadscha&caratMin=1.5&caratMax=2&pricePerCaratMax=3000&currency=USD
    2ct min HK$30k max → caratMin=2&priceMax=30000&currency=HKD
    2-3 $4000 → caratMin=2&caratMax=3&priceMax=4000&currency=USD
    €2-3k → priceMin=2000&priceMax=3000&currency=EUR
    500-2k gbp per carat → pricePerCaratMin=500&pricePerCaratMax=2000&currency=GBP
    CAD $5 k & over → priceMin=5000&currency=CAD
    ppc 3000 max → pricePerCaratMax=3000&currency=USD
    $500pc → pricePerCaratMax=500&currency=USD
    not over 12,500.50 chf → priceMax=12500.5&currency=CHF
    ₹5 lakh or more → priceMin=500000&currency=INR`));

describe('sizes', () =>
  reads(`
    6 × 8 mm ±0.5 → lengthMm=8&widthMm=6&toleranceMm=0.5
    8.1*6.2*4.4 → lengthMm=8.1&widthMm=6.2&depthMm=4.4
    6-7mm → lengthMm=6.5&toleranceMm=0.5`));

describe('grades', () =>
  reads(`
    1ct round D-F VS1 GIA diamond → species=diamond&shape=round&caratMin=1&caratMax=1.99&colour=d,e,f&clarity=vs1&certLab=gia
    diamond D E F → species=diamond&colour=d,e,f
    1.5 K VS1 → caratMin=1.5&caratMax=1.59&colour=k&clarity=vs1
    G/VS2 → colour=g&clarity=vs2
    diamond GH VS1-2 → species=diamond&colour=g,h&clarity=vs1,vs2
    diamond F+ VVS or better → species=diamond&colour=d,e,f&clarity=fl,if,vvs1,vvs2
    better than VVS1 → clarity=fl,if
    diamond VS 2 ct+ → species=diamond&clarity=vs1,vs2&caratMin=2
    spinel VS → species=spinel&clarity=vs
    eye-clean and up → clarity=loupe_clean,eye_clean`));

describe('negation', () =>
  reads(`
    ruby not burma → species=ruby&originNot=MM
    non-burmese ruby → species=ruby&originNot=MM
    not from burma or thailand, oval → originNot=MM,TH&shape=oval
    all sapphires except blue and pink → species=sapphire&colourNot=blue,pink
    -pad w/o heat ≠ round → varietyNot=padparadscha&treatmentNot=heat&shapeNot=round
    burma excluded → originNot=MM
    not GIA certified → certLabNot=gia
    without certificate → certified=false
    ruby no lab grown → species=ruby`));

describe('what cannot be placed is kept', () =>
  reads(`
    GRS2023-051234 → text=GRS2023-051234
    GIA 2141438171 → certLab=gia&text=2141438171
    D-1 0012 1234-5678 → text=D-1 0012 1234-5678
    stock no. 12 → text=12
    "royal blue" O'Brien ruby → species=ruby&text=royal blue O'Brien
    lot 12-A → text=12-A
    2 rubies 3ct+ → species=ruby&caratMin=3&text=2
    not 2ct → text=not 2ct
    ruby not → species=ruby&text=not
    over 8mm → text=over 8mm
    <VS1 → text=<VS1
    over 5ct under 2ct → caratMin=5&text=under 2ct
    from $500 under €900 → priceMin=500&currency=USD&text=under €900`));

describe('French, Chinese and Thai', () =>
  reads(
    `
    saphirs de Ceylan non chauffés 2 à 3 carats moins de 4 000 € le carat → species=sapphire&origin=LK&treatment=none&caratMin=2&caratMax=3&pricePerCaratMax=4000&currency=EUR
    saphir rose sauf birman, max 12.500 € → species=sapphire&colour=pink&originNot=MM&priceMax=12500&currency=EUR
    斯里兰卡无烧蓝宝石２克拉以上5万美元以内 → species=sapphire&origin=LK&treatment=none&caratMin=2&priceMax=50000&currency=USD
    不要缅甸的红宝石 周大生 → species=ruby&originNot=MM&text=周大生
    ทับทิมพม่าไม่เผา ๒ กะรัตขึ้นไป ไม่เกิน 5 แสนบาท → species=ruby&origin=MM&treatment=none&caratMin=2&priceMax=500000&currency=THB
    ไพลินซีลอน → species=sapphire&colour=blue&origin=LK`,
    { decimalMark: ',' },
  ));

describe('with filters already applied', () =>
  reads('G under $5000 → colour=g&priceMax=5000&currency=HKD', {
    applied: { species: ['diamond'], currency: 'HKD' },
  }));

describe('sellers’ names', () =>
  reads(
    `
    tapi star diamonds 1ct+ → caratMin=1&text=tapi star diamonds
    Garner sapphire → species=sapphire&text=Garner
    lotus gems → text=lotus gems
    blue sapphire lotus → species=sapphire&colour=blue&certLab=lotus`,
    { sellerNames: ['Tapi Star Diamonds', 'Garner & Sons', 'Lotus Gems', 'Blue Sapphire'] },
  ));

test('"natural" overrules an applied lab-grown, and a new currency drops the old amounts', () => {
  const applied = { labGrown: true, priceMax: 900, currency: 'EUR' };
  expect(mergeFilters(applied, parseSearch('natural under $50/ct'))).toEqual({
    pricePerCaratMax: 50,
    currency: 'USD',
  });
});

test.each(['species', 'shape', 'treatment', 'certLab', 'locality', 'lot'])(
  'each name of a %s is understood in every language, and its denial too',
  (list) => {
    for (const key of CHOICES[list]) {
      for (const name of LANGUAGES.map((language) => termName(list, key, language))) {
        expect(parseSearch(name), name).toEqual({ [list]: [key] });
        expect(parseSearch(`except ${name}`), name).toEqual({ [`${list}Not`]: [key] });
      }
    }
  },
);

test('any text gives filters that the server accepts, and an unknown word is never lost', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'ruby not or to - + < $ € k m ct /ct mm x vs d , . " # pair each'.split(' '),
    ),
    fc.constantFrom(' ', ' ', '0', '0.001', '2', '1,250', '9999', '1e400', '9'.repeat(30)),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 6 }), (fragments) => {
      const filters = parseSearch(`${fragments.join('')} zzqx`);
      expect(checkFilters(filters).ok).toBe(true);
      expect(filters.text).toContain('zzqx');
    }),
    { seed: 3, numRuns: 800 },
  );
});
