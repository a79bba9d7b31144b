export const SAMPLE_PASSPHRASE = 'maple otter ridge';

/**
 * The phones in the screenshots, as `addPhone` options. Rin holds the phone
 * that is shown. Radios reach 50 m, so they link as
 * Noor - Mateo - Rin - Aiko - Jonas - Sam, with Ilse next to Rin only.
 */
export const SAMPLE_PHONES = {
  rin: {name: 'Rin', color: 4, x: 0},
  aiko: {name: 'Aiko', color: 9, x: 40},
  mateo: {name: 'Mateo', color: 6, x: -40},
  noor: {name: 'Noor', color: 8, x: -80},
  jonas: {name: 'Jonas', color: 2, x: 80},
  sam: {name: 'Sam', color: 1, x: 120},
  ilse: {name: 'Ilse', color: 11, x: 0, y: 40},
};
