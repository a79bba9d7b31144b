import {
  FITTED_VIEW,
  getPreviewSize,
  transformView,
} from '../../src/views/media/photoGeometry';

const SIZES = {
  photo: {width: 1280, height: 960},
  frame: {width: 400, height: 600},
};
const CENTER = {x: 0, y: 0};

test('zooming keeps the touched point in place', () => {
  const point = {x: 50, y: 0};

  expect(
    transformView(FITTED_VIEW, {from: point, to: point, factor: 3}, SIZES),
  ).toEqual({
    scale: 3,
    x: -100,
    y: 0,
  });
});

test("dragging stops at the photo's edges", () => {
  const drag = {from: CENTER, to: {x: 5000, y: 5000}, factor: 1};

  expect(transformView({scale: 3, ...CENTER}, drag, SIZES)).toEqual({
    scale: 3,
    x: 400,
    y: 150,
  });
});

test('a photo never gets smaller than the frame', () => {
  const pinch = {from: CENTER, to: CENTER, factor: 0.1};

  expect(transformView({scale: 2, x: 90, y: 0}, pinch, SIZES)).toEqual(
    FITTED_VIEW,
  );
});

test.each([
  [
    {width: 1280, height: 960},
    {width: 240, height: 180},
  ],
  [
    {width: 960, height: 1280},
    {width: 210, height: 280},
  ],
  [
    {width: 2560, height: 1},
    {width: 240, height: 120},
  ],
  [
    {width: 1, height: 2560},
    {width: 180, height: 280},
  ],
])('previews %j at %j', (media, expected) => {
  expect(getPreviewSize(media)).toEqual(expected);
});
