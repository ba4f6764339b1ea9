import type { Tone } from './facets';

export type Metal = Record<Tone, string>;

/** The same in both themes: the deep edge holds a piece against white, and the bright rim against black. */
export const METALS = {
  bronze: {
    shine: '#ffd9b3',
    light: '#e59a5c',
    shade: '#b0642f',
    deep: '#5c2c10',
    enamel: '#57301c',
    enamelShade: '#432212',
  },
  silver: {
    shine: '#ffffff',
    light: '#c6cde0',
    shade: '#8891ad',
    deep: '#363b57',
    enamel: '#3f3f8f',
    enamelShade: '#2e2d70',
  },
  gold: {
    shine: '#fff2b8',
    light: '#fbc740',
    shade: '#d48d0f',
    deep: '#6e3f06',
    enamel: '#6428cf',
    enamelShade: '#4c1d9f',
  },
  amethyst: {
    shine: '#e4d7ff',
    light: '#a97ffb',
    shade: '#7c3aed',
    deep: '#35136f',
    enamel: '#6428cf',
    enamelShade: '#4c1d9f',
  },
} satisfies Record<string, Metal>;

/** For what is still to be earned. */
export const UNEARNED: Record<'light' | 'dark', Metal> = {
  light: {
    shine: '#fafafa',
    light: '#e4e4e7',
    shade: '#d4d4d8',
    deep: '#a1a1aa',
    enamel: '#b4b4bc',
    enamelShade: '#a8a8b1',
  },
  dark: {
    shine: '#6b6b75',
    light: '#52525b',
    shade: '#3f3f46',
    deep: '#2c2c31',
    enamel: '#232327',
    enamelShade: '#1b1b1f',
  },
};
