// The text-size setting and the system's font scale multiply, up to this.
const MAX_TOTAL_SCALE = 2;

const TEXT_VARIANTS = {
  display: {size: 56, lineHeight: 68, weight: '800', maxScale: 1},
  headline: {size: 34, lineHeight: 42, weight: '800', maxScale: 1.2},
  title: {size: 24, lineHeight: 30, weight: '700', maxScale: 1.5},
  heading: {size: 19, lineHeight: 25, weight: '700'},
  body: {size: 16, lineHeight: 23, weight: '400'},
  label: {size: 16, lineHeight: 22, weight: '600'},
  secondary: {size: 14, lineHeight: 20, weight: '400'},
  caption: {size: 12, lineHeight: 16, weight: '400'},
};

/** Returns the font `style` and `maxFontSizeMultiplier` of a text variant. */
export const getTypography = (theme, {variant, isBold, maxScale, size}) => {
  const metrics = TEXT_VARIANTS[variant];
  const scaleLimit = maxScale ?? metrics.maxScale ?? MAX_TOTAL_SCALE;
  const scale = Math.min(theme.textScale, scaleLimit);
  const fontSize = (size ?? metrics.size) * scale;
  const boldWeight = metrics.weight === '400' ? '600' : '700';
  return {
    maxFontSizeMultiplier: scaleLimit / scale,
    style: {
      fontFamily: theme.fontFamily,
      fontSize,
      lineHeight: Math.round((fontSize * metrics.lineHeight) / metrics.size),
      fontWeight: isBold ? boldWeight : metrics.weight,
    },
  };
};
