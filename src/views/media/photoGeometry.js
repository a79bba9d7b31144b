import {clampValue} from '../../utils/numbers';

const PREVIEW_WIDTH_DP = 240;
const MIN_PREVIEW_WIDTH_DP = 180;
const MIN_PREVIEW_HEIGHT_DP = 120;
const MAX_PREVIEW_HEIGHT_DP = 280;
const MAX_SCALE = 6;

/** `x` and `y` move the photo's center from the frame's, in dp. */
export const FITTED_VIEW = {scale: 1, x: 0, y: 0};

/** Returns a bubble's size. It crops panoramas and very tall photos. */
export const getPreviewSize = ({width = 4, height = 3}) => {
  const previewWidth = clampValue(
    (MAX_PREVIEW_HEIGHT_DP * width) / height,
    MIN_PREVIEW_WIDTH_DP,
    PREVIEW_WIDTH_DP,
  );
  const previewHeight = clampValue(
    (previewWidth * height) / width,
    MIN_PREVIEW_HEIGHT_DP,
    MAX_PREVIEW_HEIGHT_DP,
  );
  return {width: Math.round(previewWidth), height: Math.round(previewHeight)};
};

/** Returns the center of one or two `points`, and the distance between them. */
export const describeTouches = ([first, second = first]) => ({
  x: (first.x + second.x) / 2,
  y: (first.y + second.y) / 2,
  span: Math.hypot(first.x - second.x, first.y - second.y),
});

/**
 * Scales `view` by `factor`, and moves the part of the photo that is at `from`
 * to `to`, as far as the photo's edges allow. Points count from the center.
 */
export const transformView = (view, {from, to, factor}, {photo, frame}) => {
  const scale = clampValue(view.scale * factor, 1, MAX_SCALE);
  const fitScale = Math.min(
    frame.width / photo.width,
    frame.height / photo.height,
  );
  const getOffset = (axis, side) => {
    const maxOffset =
      Math.max(0, photo[side] * fitScale * scale - frame[side]) / 2;
    const offset = to[axis] - ((from[axis] - view[axis]) * scale) / view.scale;
    return clampValue(offset, -maxOffset, maxOffset);
  };
  return {scale, x: getOffset('x', 'width'), y: getOffset('y', 'height')};
};
