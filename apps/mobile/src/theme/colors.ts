export type ToneColors = { foreground: string; background: string };

export const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F6F8F6',
  text: '#24302E',
  textSecondary: '#5C6663',
  border: '#E6E9E6',
  controlBorder: '#8B9592',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  error: '#B3202C',
  /** Illustration and chart fill; too light for text. */
  accent: '#FF8A4C',
  scrim: 'rgba(17, 25, 23, 0.5)',
  /** Fills of the health charts. */
  series: { walk: '#35B0A2', run: '#0B5C56', jump: '#9B7BDB', rest: '#2F62AD', dayRest: '#8FB3EA' },
  tones: {
    primary: { foreground: '#0F766E', background: '#E3F5F2' },
    accent: { foreground: '#A8480F', background: '#FFF4EC' },
    safe: { foreground: '#1B7340', background: '#E4F5EA' },
    warning: { foreground: '#8A5300', background: '#FFF3D6' },
    restricted: { foreground: '#6B46B0', background: '#EFE9FB' },
    danger: { foreground: '#FFFFFF', background: '#B3202C' },
    error: { foreground: '#B3202C', background: '#FDECEC' },
    neutral: { foreground: '#5C5A55', background: '#F0EFEB' },
    rest: { foreground: '#2F62AD', background: '#E6EEFA' },
  } satisfies Record<string, ToneColors>,
};

export type Colors = typeof lightColors;
export type Tone = keyof Colors['tones'];

export const darkColors: Colors = {
  background: '#111917',
  surface: '#1A2422',
  surfaceMuted: '#212C2A',
  text: '#EEF3F1',
  textSecondary: '#A7B4B0',
  border: '#2D3A37',
  controlBorder: '#6B7A76',
  primary: '#5FD4C5',
  onPrimary: '#06302B',
  error: '#FF9DA3',
  accent: '#FF8A4C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  series: { walk: '#2A9488', run: '#9AEBDF', jump: '#B79AF2', rest: '#4479CC', dayRest: '#86ADEB' },
  tones: {
    primary: { foreground: '#5FD4C5', background: '#143733' },
    accent: { foreground: '#FFB185', background: '#3B2517' },
    safe: { foreground: '#7EDBA0', background: '#173523' },
    warning: { foreground: '#F5C566', background: '#3A2C0E' },
    restricted: { foreground: '#C6AEF7', background: '#2E2447' },
    danger: { foreground: '#FFFFFF', background: '#B3202C' },
    error: { foreground: '#FF9DA3', background: '#421B1F' },
    neutral: { foreground: '#C3C7C2', background: '#293230' },
    rest: { foreground: '#9DC0F7', background: '#1B2C47' },
  },
};
