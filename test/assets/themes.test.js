import {createTheme, PALETTES} from '../../src/assets/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'surfaceVariant'];
const CONTAINERS = ['accentContainer', 'successContainer', 'dangerContainer'];

// Each text tone, with the backgrounds that it is drawn on.
const BACKGROUNDS_BY_TONE = {
  text: [...SURFACES, ...CONTAINERS],
  secondaryText: [...SURFACES, 'accentContainer'],
  accent: [...SURFACES, 'accentContainer', 'dangerContainer'],
  success: ['background', 'surface', 'successContainer'],
  danger: [...SURFACES, 'dangerContainer'],
  onPrimary: ['primary', 'successFill', 'dangerFill'],
  onHeader: ['header'],
  background: ['text'],
};

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = colorPair => {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const findPairsBelow = (minContrast, colorPairs) =>
  colorPairs.filter(pair => !(getContrast(pair) >= minContrast));

const THEME_CASES = PALETTES.flatMap(({id}, paletteIndex) =>
  [false, true].map(isDark => [
    `${id} ${isDark ? 'dark' : 'light'}`,
    createTheme({paletteIndex, isDark}),
  ]),
);

test('measures black on white as 21:1', () => {
  expect(getContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

describe.each(THEME_CASES)(
  '%s theme',
  (name, {colors, profileColors, nameColors}) => {
    test('keeps 4.5:1 between each text tone and its backgrounds', () => {
      const pairs = Object.entries(BACKGROUNDS_BY_TONE).flatMap(
        ([tone, backgrounds]) =>
          backgrounds.map(background => [colors[tone], colors[background]]),
      );

      expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
    });

    test('keeps 4.5:1 for initials on avatars', () => {
      const pairs = profileColors.map(color => [colors.onPrimary, color]);

      expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
    });

    test('keeps 4.5:1 for colored names on a surface', () => {
      const pairs = nameColors.map(color => [color, colors.surface]);

      expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
    });

    test('keeps 3:1 for the outline of fields and switches', () => {
      expect(
        getContrast([colors.outline, colors.surface]),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    });
  },
);
