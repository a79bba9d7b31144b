import {AppError} from '../utils/AppError';
import {createDataView} from '../utils/bytes';

const BOX_HEADER_BYTES = 8;
export const LARGE_BOX_HEADER_BYTES = 16;

export const createVideoError = reason =>
  new AppError('VIDEO_UNSUPPORTED', `Video cannot be cleaned: ${reason}`);

export const readBoxType = (bytes, offset) =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

export const readUint64 = (view, offset) =>
  view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);

/**
 * Returns `{type, start, bodyStart, end}` for the box whose first bytes are
 * `header`. It lies at `start`, in a parent that ends at `parentEnd`.
 */
export const parseBoxHeader = (header, start, parentEnd) => {
  const view = createDataView(header);
  const size32 = header.length >= BOX_HEADER_BYTES ? view.getUint32(0) : null;
  const isLarge = size32 === 1 && header.length >= LARGE_BOX_HEADER_BYTES;
  const size = isLarge ? readUint64(view, BOX_HEADER_BYTES) : size32;
  const bodyStart =
    start + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
  const end = size === 0 ? parentEnd : start + size;
  if (end < bodyStart || end > parentEnd) {
    throw createVideoError(`the box at ${start} has size ${size}`);
  }
  return {type: readBoxType(header, 4), start, bodyStart, end};
};

const MAX_CHILD_COUNT = 4096;

export const checkChildCount = boxes => {
  if (boxes.length > MAX_CHILD_COUNT) {
    throw createVideoError(`more than ${MAX_CHILD_COUNT} sibling boxes`);
  }
};

/** Returns the children of a box that has its `body`, each with its own. */
export const listChildBoxes = ({body, bodyStart, end}) => {
  const boxes = [];
  // QuickTime may end a container with four zero bytes.
  for (let start = bodyStart; end - start > 4; start = boxes.at(-1).end) {
    const box = parseBoxHeader(body.subarray(start - bodyStart), start, end);
    const boxBody = body.subarray(
      box.bodyStart - bodyStart,
      box.end - bodyStart,
    );
    boxes.push({...box, body: boxBody});
    checkChildCount(boxes);
  }
  return boxes;
};

/** Returns the descendant at the path of `types`, if there is one. */
export const findBox = (parent, ...types) =>
  types.reduce(
    (box, type) => box && listChildBoxes(box).find(each => each.type === type),
    parent,
  );
