export const lightArtworkColors = {
  backdrop: '#E3EEFB',
  shadow: '#C9DCF3',
  surface: '#FFFFFF',
  outline: '#BBD0EA',
  trim: '#D6E2F0',
  navy: '#0B3563',
  blue: '#0358A8',
  water: '#5AAEFF',
  waterLight: '#A9D3FF',
  yellow: '#F4C901',
  green: '#10A56F',
  coral: '#EF6461',
  slate: '#7C8CA5',
  highlight: '#FFFFFF',
};

export type ArtworkColors = typeof lightArtworkColors;

export const darkArtworkColors: ArtworkColors = {
  ...lightArtworkColors,
  backdrop: '#1B3556',
  shadow: '#13263F',
  surface: '#E9F0F9',
  outline: '#E9F0F9',
  trim: '#BFCFE3',
  blue: '#2F80D6',
};
