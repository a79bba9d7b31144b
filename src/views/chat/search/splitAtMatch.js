import {splitGraphemes} from 'unicode-segmenter/grapheme';

import {foldText, getExcerpt} from '../../../messaging/textRules';

const MAX_LEADING_GRAPHEME_COUNT = 24;
const PARTIAL_WORD = /^\S* /;
const LEADING_MARKS = /^\p{M}*/u;

/** Returns the lowest value up to `maxValue` that passes a monotonic test. */
const findLowerBound = (maxValue, isAtOrAboveBound) => {
  let [low, high] = [0, maxValue];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = isAtOrAboveBound(middle) ? [low, middle] : [middle + 1, high];
  }
  return low;
};

const shortenStart = text => {
  const graphemes = [...splitGraphemes(text)];
  if (graphemes.length <= MAX_LEADING_GRAPHEME_COUNT) {
    return text;
  }
  const ending = graphemes.slice(-MAX_LEADING_GRAPHEME_COUNT).join('');
  return `…${ending.replace(PARTIAL_WORD, '')}`;
};

/**
 * Returns one line of `text` as `{before, match, after}`, around the first
 * match of `query`, or else of its first word. Folding changes lengths, so the
 * bounds are found by bisection in the original text.
 */
export const splitAtMatch = (text, query) => {
  const line = text.replace(/\s+/g, ' ');
  const phrase = foldText(query.trim());
  const foldedQuery = foldText(line).includes(phrase)
    ? phrase
    : phrase.split(' ')[0];
  const containsQuery = (start, end) =>
    foldText(line.slice(start, end)).includes(foldedQuery);
  if (!containsQuery(0, line.length)) {
    return {before: '', match: '', after: getExcerpt(line)};
  }
  const baseEnd = findLowerBound(line.length, end => containsQuery(0, end));
  const start =
    baseEnd -
    findLowerBound(baseEnd, length => containsQuery(baseEnd - length, baseEnd));
  const end = baseEnd + line.slice(baseEnd).match(LEADING_MARKS)[0].length;
  return {
    before: shortenStart(line.slice(0, start)),
    match: line.slice(start, end),
    after: getExcerpt(line.slice(end)),
  };
};
