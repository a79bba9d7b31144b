const DEFAULTS = {
  width: 360,
  height: 780,
  colorScheme: 'light',
  languageTag: 'en-US',
  direction: 'ltr',
  hasLargestText: false,
};

/** The conditions that a scene is rendered under, by name. Sizes are in dp. */
export const VARIANTS = {
  light: DEFAULTS,
  dark: {...DEFAULTS, colorScheme: 'dark'},
  narrow: {...DEFAULTS, width: 320, height: 640},
  wide: {...DEFAULTS, width: 412, height: 892},
  landscape: {...DEFAULTS, width: 780, height: 360},
  large: {...DEFAULTS, hasLargestText: true},
  german: {...DEFAULTS, languageTag: 'de-DE'},
  worstCase: {
    ...DEFAULTS,
    width: 320,
    height: 640,
    languageTag: 'de-DE',
    hasLargestText: true,
  },
  arabic: {...DEFAULTS, languageTag: 'ar-EG', direction: 'rtl'},
};
