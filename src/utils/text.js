const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

/** Returns `rtl` or `ltr` by the first letter of `text`; null if it has none. */
export const getTextDirection = text => {
  const letter = LETTER.exec(text)?.[0];
  if (!letter) {
    return null;
  }
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
};

/** Keeps the direction of `text` from reordering the line around it. */
export const isolateText = text => `\u2068${text}\u2069`;

/** Isolates `text` if it holds letters that run against `lineDirection`. */
export const isolateForDirection = (text, lineDirection) => {
  const runsAgainstLine =
    lineDirection === 'rtl'
      ? getTextDirection(text) === 'ltr'
      : RIGHT_TO_LEFT_LETTER.test(text);
  return runsAgainstLine ? isolateText(text) : text;
};
