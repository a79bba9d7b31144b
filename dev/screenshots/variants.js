const DEFAULTS = {
  width: 360,
  height: 780,
  colorScheme: 'light',
  languageTag: 'en-US',
  direction: 'ltr',
  hasLargestText: false,
  uses24HourClock: false,
};

const NARROW = {width: 320, height: 640};
const LARGE = {hasLargestText: true};
const GERMAN = {languageTag: 'de-DE', uses24HourClock: true};

/** The conditions that a scene is rendered under, by name. Sizes are in dp. */
export const VARIANTS = {
  light: DEFAULTS,
  dark: {...DEFAULTS, colorScheme: 'dark'},
  narrow: {...DEFAULTS, ...NARROW},
  wide: {...DEFAULTS, width: 412, height: 892},
  landscape: {...DEFAULTS, width: 780, height: 360},
  large: {...DEFAULTS, ...LARGE},
  german: {...DEFAULTS, ...GERMAN},
  worstCase: {...DEFAULTS, ...NARROW, ...LARGE, ...GERMAN},
  arabic: {...DEFAULTS, languageTag: 'ar-EG', direction: 'rtl'},
};
