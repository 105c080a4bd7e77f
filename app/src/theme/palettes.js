const WHITE = '#FFFFFF';
const INK = '#121820';
const BLUE = '#085CA7';

const fills = {
  info: { fill: BLUE, onFill: WHITE },
  success: { fill: '#086E19', onFill: WHITE },
  warning: { fill: '#FFC105', onFill: INK },
  serious: { fill: '#FF8F00', onFill: INK },
  danger: { fill: '#C62817', onFill: WHITE },
  neutral: { fill: '#5A5C5B', onFill: WHITE },
};

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

/** A tone's name is also a colour: that of its text on a card, page or tint. */
const palette = (colors, tones) => ({
  colors: {
    primary: BLUE,
    onPrimary: WHITE,
    onPrimaryMuted: '#D3E4F4',
    primaryDeep: '#06457D',
    ...colors,
    ...mapValues(tones, tone => tone.text),
  },
  tones: mapValues(tones, (tone, name) => ({ ...fills[name], ...tone })),
});

export const palettes = {
  light: palette(
    {
      accent: BLUE,
      page: '#F1F2F7',
      card: WHITE,
      input: '#F1F2F7',
      border: '#E2E2E2',
      outline: '#85888C',
      text: INK,
      muted: '#5A5C5B',
    },
    {
      info: { tint: '#DFEAF4', text: BLUE },
      success: { tint: '#E1F1E3', text: '#086E19' },
      warning: { tint: '#FFF3CD', text: '#755400' },
      serious: { tint: '#FFE8CC', text: '#8F4400' },
      danger: { tint: '#FDE7E4', text: '#B52314' },
      neutral: { tint: '#E6E7EC', text: '#45484A' },
    },
  ),
  dark: palette(
    {
      accent: '#83ADD3',
      page: '#040303',
      card: '#191919',
      input: '#333130',
      border: '#333130',
      outline: '#7E8180',
      text: '#F5F5F5',
      muted: '#B9BDBC',
    },
    {
      info: { tint: '#11283D', text: '#83ADD3' },
      success: { tint: '#122C17', text: '#7DD68C' },
      warning: { tint: '#332A0B', text: '#FFD24D' },
      serious: { tint: '#38230A', text: '#FFB259' },
      danger: { tint: '#3D1612', text: '#FF9688' },
      neutral: { tint: '#2A2928', text: '#CFD2D1' },
    },
  ),
};
