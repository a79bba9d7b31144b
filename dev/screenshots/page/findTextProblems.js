const TOLERANCE_PX = 2;
const MAX_EXCERPT_LENGTH = 50;
const ICON_GLYPH_PATTERN = /^\p{Private_Use}$/u;

const isScrollable = overflow => overflow === 'auto' || overflow === 'scroll';

const exceedsWidth = (inner, outer) =>
  inner.left < outer.left - TOLERANCE_PX ||
  inner.right > outer.right + TOLERANCE_PX;

// A glyph box can be taller than its line, so only a lost half line counts.
const exceedsHeight = (inner, outer) =>
  inner.top < outer.top - inner.height / 2 ||
  inner.bottom > outer.bottom + inner.height / 2;

const isTruncating = style =>
  style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';

// The space at the end of a wrapped line hangs outside its box, so only words count.
const getWordBoxes = textNode =>
  [...textNode.data.matchAll(/\S+/g)].flatMap(({0: word, index}) => {
    const range = document.createRange();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    return [...range.getClientRects()];
  });

/** Walks outward from the text to the first box that cuts it off. */
const getProblemKind = textNode => {
  const wordBoxes = getWordBoxes(textNode);
  let scrollsX = false;
  let scrollsY = false;
  for (let box = textNode.parentElement; box; box = box.parentElement) {
    const style = getComputedStyle(box);
    const bounds = box.getBoundingClientRect();
    scrollsX ||= isScrollable(style.overflowX);
    scrollsY ||= isScrollable(style.overflowY);
    const isCutOff = wordBoxes.some(
      wordBox =>
        (!scrollsX && exceedsWidth(wordBox, bounds)) ||
        (!scrollsY && exceedsHeight(wordBox, bounds)),
    );
    if (isCutOff && style.overflow !== 'visible') {
      return isTruncating(style) ? 'ellipsized' : 'clipped';
    }
  }
  return null;
};

const isReadableText = ({data, parentElement}) =>
  data.trim() !== '' &&
  !ICON_GLYPH_PATTERN.test(data) &&
  parentElement.checkVisibility({
    opacityProperty: true,
    visibilityProperty: true,
  }) &&
  !parentElement.closest('[aria-hidden="true"], textarea');

/** Lists the text that leaves the screen or its box, or ends in an ellipsis. */
export const findTextProblems = () => {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const problems = new Set();
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const kind = isReadableText(textNode) && getProblemKind(textNode);
    if (kind) {
      problems.add(`${kind}: ${textNode.data.slice(0, MAX_EXCERPT_LENGTH)}`);
    }
  }
  return [...problems];
};
