import type { Hue } from '@/domain/vocabulary';

/** Each hue as the colours that its swatch runs through. They are the stones' own, in both schemes. */
export const HUE_SWATCHES: Record<Hue, readonly [string, string, ...string[]]> = {
  blue: ['#3B6FF0', '#1A3FB8'],
  red: ['#EF3B4A', '#B3122B'],
  pink: ['#F777B5', '#E0368C'],
  green: ['#17A673', '#046C4E'],
  yellow: ['#FAD643', '#E0A800'],
  orange: ['#FF9640', '#EA600C'],
  violet: ['#8178F2', '#5240C9'],
  purple: ['#B25BE8', '#7A1FB5'],
  brown: ['#A9713F', '#70421C'],
  grey: ['#A6AEBA', '#6B7482'],
  black: ['#3A3D44', '#0B0C0E'],
  white: ['#FFFFFF', '#F1EDE4'],
  colourless: ['#FFFFFF', '#D5E5F2', '#FFFFFF'],
  multi: ['#EF3B4A', '#FAD643', '#17A673', '#3B6FF0'],
  colour_change: ['#0E9488', '#0E9488', '#A21C7A', '#A21C7A'],
};
