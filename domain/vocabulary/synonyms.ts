import type { Lab, Lot, Shape } from './attributes';
import type { Clarity, Hue } from './grades';
import type { Species, Variety } from './species';

/**
 * What dealers write for each key, with commas between, beyond its names in locales/.
 * Case, accents, spaces, hyphens and English plurals need no entry of their own.
 */
export type Synonyms<Key extends string> = Partial<Record<Key, string>>;

export const SPECIES_WORDS: Synonyms<Species> = {
  sapphire: 'sapp, saph, saphire, safire, 蓝宝, 藍寶石, แซปไฟร์, ซัฟไฟร์',
  ruby: 'rubi, 红宝, 紅寶石',
  emerald: 'emrald, emerld, 祖母綠',
  diamond: 'dia, diam, dimond, 钻, 鑽石',
  spinel: '尖晶',
  tourmaline: 'tourm, turmaline, 电气石',
  garnet: 'การ์เนต',
  tanzanite: 'tanz',
  aquamarine: 'aqua, 海蓝宝, อความารีน',
  alexandrite: 'alex, 亚历山大变石, 亚历山大石',
  amethyst: 'อเมทิสต์',
  opal: '蛋白石, โอปอ',
  peridot: 'olivine',
  iolite: 'cordierite',
  sphene: 'titanite',
  diaspore: 'zultanite, csarite',
  chalcedony: 'agate, chrysoprase, carnelian, onyx, 玛瑙',
  jadeite: 'fei cui, jadeite jade',
  nephrite: 'nephrite jade, 和田玉',
  lapis_lazuli: 'lapis',
  pearl: 'มุก',
};

/** Thai has a word for each colour of sapphire. */
export const SAPPHIRES_BY_HUE: Synonyms<Hue> = { blue: 'ไพลิน', yellow: 'บุษราคัม', green: 'เขียวส่อง' };

export const VARIETY_WORDS: Synonyms<Variety> = {
  royal_blue: 'royal',
  cornflower: 'cornflower blue, bleuet, 矢车菊蓝',
  padparadscha: 'pad, padpa, padparadsha, padparadja, padparaja, 帕德玛',
  parti: 'parti colour, parti color',
  star: 'étoilée, สาแหรก',
  pigeon_blood: 'pb, pigeon, pigeon’s blood, pigeon blood red, pigeon’s blood red, 鸽血, เลือดนก',
  cobalt: 'cobalt blue',
  rubellite: 'rubelite',
  bi_colour: 'bicolor',
  tsavorite: 'tsav, tsavolite, 沙弗莱石',
  spessartine: 'spess, mandarin, fanta, 芬达石',
  rhodolite: 'rhodo',
  malaya: 'malaia',
  almandine: 'almandite',
  cats_eye: 'cat eye',
  smoky: 'smokey',
};

/** The varieties that are a trade name for a colour. */
export const HUE_OF_VARIETY: Partial<Record<Variety, Hue>> = {
  royal_blue: 'blue',
  cornflower: 'blue',
  padparadscha: 'orange',
  teal: 'green',
  pigeon_blood: 'red',
  muzo_green: 'green',
  cobalt: 'blue',
  lavender: 'violet',
  chrome: 'green',
  santa_maria: 'blue',
  london_blue: 'blue',
  swiss_blue: 'blue',
  sky_blue: 'blue',
  parti: 'multi',
  bi_colour: 'multi',
};

export const SHAPE_WORDS: Synonyms<Shape> = {
  round: 'round brilliant, rbc, rnd, ronde, 圆, 圆型',
  oval: 'ovl, ovel, 椭圆, 蛋形, วงรี',
  cushion: 'cush, cushion brilliant, cushion modified, square cushion, 枕形, 垫型',
  pear: 'drop, teardrop, goutte, 水滴形, 水滴',
  emerald: 'emerald shape, emerald shaped, em cut, octagon, octagonal, oct, 祖母绿切割, 祖母绿切',
  asscher: 'square emerald, sqe, ascher',
  princess: '公主方形',
  radiant: 'rad',
  marquise: 'marq, marquis, navette, 马眼',
  heart: '爱心',
  trillion: 'tri, trilliant, triangle, triangular, troïdia',
  baguette: 'bag',
  cabochon: 'cab, 蛋面, 弧面',
  rough: 'uncut, brute, พลอยดิบ',
};

/** Too short to trust outside a column that is known to hold shapes. */
export const SHAPE_CODES: Synonyms<Shape> = {
  round: 'b, br, rb, rd, brilliant',
  oval: 'o, ov',
  cushion: 'c, cu, cb, cmb',
  pear: 'p, ps',
  emerald: 'e, em, ec, émeraude',
  asscher: 'a, ac, as',
  princess: 'pr, pc',
  radiant: 'r, ra',
  marquise: 'm, mq',
  heart: 'h, hs',
  square: 'sq',
};

export const HUE_WORDS: Synonyms<Hue> = {
  blue: 'blu, bleue, 蓝, ฟ้า',
  red: '红',
  pink: 'hot pink, 粉, 粉红, 粉红色',
  green: 'verte, mint, mint green, 绿',
  yellow: 'golden, canary, 黄',
  orange: '橙',
  violet: 'violette',
  purple: '紫',
  brown: 'champagne, cognac, marron, brune',
  grey: 'gray, grise, 灰',
  black: 'noire, 黑',
  white: 'blanche, 白',
  colourless: 'colorless',
  multi: 'multi, multicolor, multicoloured, multicolored',
  colour_change: 'color change, colour changing, color changing, colour shift, color shift, cc',
};

export const CLARITY_WORDS: Synonyms<Clarity> = {
  loupe_clean: 'lc, 全净',
  eye_clean: 'ec, 肉眼干净',
  slightly_included: 'lightly included, slight inclusions, minor inclusions',
  included: 'inclusions, moderately included, heavily included',
  not_graded: 'ungraded',
  fl: 'flawless',
  if: 'internally flawless',
};

export const LAB_WORDS: Synonyms<Lab> = {
  gubelin: 'guebelin, ggl, 古柏林',
  lotus: 'lotus gemology',
  guild: '吉尔德',
  ica_gemlab: 'ica',
  c_dunaigre: 'dunaigre, cdc',
  other: 'egl, gsi, ags, gcal, ngtc',
};

export const LOT_WORDS: Synonyms<Lot> = {
  single: '单粒',
  pair: 'matched pair, matching pair, 配对, 对石',
  parcel: 'layout, melee',
};

export const LAB_GROWN_WORDS = `syn, synth, synthetic, lab grown, laboratory grown, lab created,
  lab made, man made, created, lg, lgd, cvd, hydrothermal, flame fusion, flux grown, synthétique,
  de synthèse, de laboratoire, 合成, 培育, 实验室培育, สังเคราะห์`;

/** These say that a stone is not synthetic, and nothing of its treatment. */
export const NATURAL_WORDS = `natural, nat, genuine, earth mined, not synthetic, non synthetic,
  not lab grown, naturel, naturelle, 天然, ธรรมชาติ, แท้`;

export const CERTIFIED_WORDS = `certified, certificate, certificated, cert, report, certifié,
  certifiée, certificat, 证书, 带证, 带证书, มีใบเซอร์, ใบเซอร์, ใบรับรอง`;

export const UNCERTIFIED_WORDS = `uncertified, no cert, no certificate, no report,
  non certified, not certified`;

export const ON_REQUEST_WORDS = `por, poa, call, ask, on request, price on request, on application,
  price on application, sur demande, prix sur demande, 询价, 价格面议, 面议, สอบถามราคา`;
