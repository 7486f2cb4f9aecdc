import { darkColors, useColors } from '@/src/theme';

/** The mascot and the logo look the same in both color schemes. */
export const brandColors = {
  teal: '#0F766E',
  tealLight: '#2BB3A3',
  mint: '#9BF0DF',
  coat: '#F7A95C',
  coatShade: '#E88F42',
  ear: '#B9622B',
  cream: '#FFF4E2',
  creamShade: '#E8CFA9',
  ink: '#38261C',
  tongue: '#F4777C',
  white: '#FFFFFF',
} as const;

export type CoatColors = { coat: string; ear: string };

/** The mascot's coat comes first. Each is light enough for the eyes to show. */
export const COATS: CoatColors[] = [
  brandColors,
  { coat: '#AEB8C2', ear: '#5F6C7A' },
  { coat: '#B57F58', ear: '#6B4128' },
  { coat: '#EBD0A0', ear: '#C2955A' },
  { coat: '#DE9550', ear: '#4A4340' },
  { coat: '#E7E0D6', ear: '#8A4F33' },
  { coat: '#E57F48', ear: '#96401C' },
  { coat: '#8D8884', ear: '#504B49' },
];

const lightScenery = {
  sky: '#E3F5F2',
  hill: '#C6E9D6',
  ground: '#A8DBBE',
  foliage: '#5DB58F',
  cloud: '#FFFFFF',
  sun: '#FFD37A',
  wood: '#FFFFFF',
  woodShade: '#E5DCCB',
  line: '#0F766E',
};
export type SceneryColors = typeof lightScenery;

const darkScenery: SceneryColors = {
  sky: '#163B37',
  hill: '#1D4D42',
  ground: '#28634F',
  foliage: '#3F9372',
  cloud: '#2A5852',
  sun: '#F6E7B8',
  wood: '#D5DED8',
  woodShade: '#8FA39A',
  line: '#5FD4C5',
};

export function useSceneryColors(): SceneryColors {
  return useColors() === darkColors ? darkScenery : lightScenery;
}
