import { phraseKey, phrasesOf } from '@/domain/vocabulary/phrases';

/** Words that ask for nothing by themselves, by what they do to their neighbours. */
const GLUE_WORDS = {
  not: `not, no, non, never, without, except, excluding, exclude, excl, other than, anything but,
    anywhere but, any but, all but, any origin but, neither, nor, avoid, don’t want, isn’t, aren’t,
    nothing, apart from, besides, outside, minus, sauf, sans, pas, hors, ni, 不要, 不是,
    非, 除了, 排除, 不含, 无, 不, ไม่, ไม่เอา, ไม่ใช่, ไม่มี, ยกเว้น`,
  notAfter: 'excluded, exclu, exclue, 除外, 以外',
  or: 'or, either, to, ou, 或, 或者, หรือ',
  and: 'and, et, 和, และ',
  /** The place after it is where the stone is now. */
  in: 'in, at, located in, available in, based in, ships from, en, 在, ใน',
  market: 'market, location, marché, 市场, ตลาด',
  colour: 'colour, color, col, couleur, 色, 颜色, สี',
  lab: 'lab, labo',
  each: 'each, apiece, per stone, chacun, chacune, 每颗',
  filler: `a, an, the, of, for, from, with, by, but, any, only, ok, please, some, loose, stone, gem,
    gemstone, cut, shape, shaped, clarity, grade, graded, origin, mined, mined in, treatment, fancy,
    all, that, which, is, are, be, must, should, do, type, thanks, pls, preferably,
    wtb, in stock, available, for sale,
    i want, i need, i am, i’m, we need, want, wanted, need, looking, show me, find, find me, buy,
    un, une, de, du, des, le, la, les, avec, mais, je cherche, cherche, pierre, taille, forme,
    origine, pureté, 的, 产, 产地, 形状, 切割, 净度, 宝石, 裸石, 找, 我要, 求购, 带, พลอย, ทรง, รูป,
    รูปทรง, จาก, หา, ต้องการ, มี, แหล่ง`,
};
export type Glue = keyof typeof GLUE_WORDS;

export const GLUE = new Map(
  phrasesOf(GLUE_WORDS).map(({ key, phrase }) => [phraseKey(phrase), key]),
);
