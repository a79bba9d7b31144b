const WHITE = '#FFFFFF';

const PROFILE_COLORS = [
  '#C2410C',
  '#A16207',
  '#4D7C0F',
  '#15803D',
  '#0F766E',
  '#0E7490',
  '#1D4ED8',
  '#4F46E5',
  '#7E22CE',
  '#BE185D',
  '#92400E',
  '#475569',
];
const DARK_NAME_COLORS = [
  '#FDAB74',
  '#F2CB5B',
  '#B5DE6B',
  '#86DFA6',
  '#5ED9C8',
  '#6FD3EA',
  '#93BBFD',
  '#ADB0FC',
  '#D3AEFA',
  '#F9A0C8',
  '#E0B48C',
  '#BCC7D6',
];

const SHARED_COLORS = {
  onPrimary: WHITE,
  onHeader: WHITE,
  onPrimaryMuted: 'rgba(255, 255, 255, 0.32)',
  successFill: '#1B7A43',
  dangerFill: '#B3122B',
  online: '#34B36B',
  qrForeground: '#161210',
  qrBackground: WHITE,
};

const LIGHT_COLORS = {
  background: '#F7F3F0',
  surface: WHITE,
  surfaceVariant: '#EFE9E5',
  text: '#221A17',
  secondaryText: '#6B5F5A',
  divider: '#E9E1DC',
  outline: '#94877F',
  success: '#1B7A43',
  successContainer: '#E1F3E7',
  danger: '#B3122B',
  dangerContainer: '#FDE4E7',
  headerControl: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(20, 12, 8, 0.6)',
  ripple: 'rgba(34, 26, 23, 0.14)',
};

const DARK_COLORS = {
  background: '#161210',
  surface: '#241E1B',
  surfaceVariant: '#372F2B',
  text: '#F5EEEA',
  secondaryText: '#B3A7A1',
  divider: '#372F2B',
  outline: '#82766F',
  success: '#7CCB9A',
  successContainer: '#1C3526',
  danger: '#FF8A98',
  dangerContainer: '#47191F',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  ripple: 'rgba(255, 255, 255, 0.16)',
};

/** The color themes, indexed by `settings.theme`. The first is free. */
export const PALETTES = [
  {
    id: 'coral',
    primary: '#C8441F',
    light: {header: '#C8441F', accent: '#B93C19', accentContainer: '#FCE6DE'},
    dark: {header: '#2E211C', accent: '#FF8F6B', accentContainer: '#472A20'},
  },
  {
    id: 'forest',
    primary: '#2F7149',
    light: {header: '#2F7149', accent: '#2A6842', accentContainer: '#DFF0E4'},
    dark: {header: '#1D2921', accent: '#7CCB9A', accentContainer: '#22392B'},
  },
  {
    id: 'lake',
    primary: '#1F66A8',
    light: {header: '#1F66A8', accent: '#1C5E9B', accentContainer: '#DFECF9'},
    dark: {header: '#1B2631', accent: '#7DB8F2', accentContainer: '#1F344A'},
  },
  {
    id: 'plum',
    primary: '#7446A8',
    light: {header: '#7446A8', accent: '#6C3FA0', accentContainer: '#EEE5F9'},
    dark: {header: '#282033', accent: '#C3A1F0', accentContainer: '#382A4C'},
  },
  {
    id: 'slate',
    primary: '#46525E',
    light: {header: '#46525E', accent: '#46525E', accentContainer: '#E4E9EE'},
    dark: {header: '#23272C', accent: '#AEBBC8', accentContainer: '#30373F'},
  },
];

const SHADOWS = {
  card: '0px 1px 2px rgba(34, 26, 23, 0.12)',
  floating: '0px 4px 12px rgba(34, 26, 23, 0.28)',
};

/** Returns the styled-components theme for the user's settings. */
export const createTheme = ({
  paletteIndex,
  isDark,
  textScale = 1,
  isRightToLeft = false,
}) => {
  const {primary, light, dark} = PALETTES[paletteIndex];
  return {
    colors: {
      primary,
      ...SHARED_COLORS,
      ...(isDark ? {...DARK_COLORS, ...dark} : {...LIGHT_COLORS, ...light}),
    },
    profileColors: PROFILE_COLORS,
    nameColors: isDark ? DARK_NAME_COLORS : PROFILE_COLORS,
    shadows: SHADOWS,
    fontFamily: 'Inter',
    direction: isRightToLeft ? 'rtl' : 'ltr',
    isRightToLeft,
    isDark,
    textScale,
  };
};
