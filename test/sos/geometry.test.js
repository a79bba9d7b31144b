import fc from 'fast-check';

import {formatCoordinates} from '../../src/messaging/formatCoordinates';
import {
  computeArrowDeg,
  computeBearingDeg,
  computeDistanceM,
  getAngleDifference,
  getCardinalDirection,
  getRelativeDirection,
  roundDistance,
} from '../../src/sos/geometry';

const ORIGIN = {lat: 0, lon: 0};
const METERS_PER_DEGREE = 111195.08;
const POINT = fc.record({
  lat: fc.double({min: -90, max: 90, noNaN: true}),
  lon: fc.double({min: -180, max: 180, noNaN: true}),
});

test('measures one degree of latitude', () => {
  const distanceM = computeDistanceM(ORIGIN, {lat: 1, lon: 0});

  expect(distanceM).toBeCloseTo(METERS_PER_DEGREE, 1);
});

test('measures half as much for a degree of longitude at 60 degrees north', () => {
  const distanceM = computeDistanceM({lat: 60, lon: 0}, {lat: 60, lon: 0.01});

  expect(distanceM).toBeCloseTo(METERS_PER_DEGREE / 200, 1);
});

describe('across the antimeridian', () => {
  const west = {lat: 0, lon: 179.999};
  const east = {lat: 0, lon: -179.999};

  test('measures the short way', () => {
    expect(computeDistanceM(west, east)).toBeCloseTo(222.39, 1);
  });

  test('points the short way', () => {
    expect(computeBearingDeg(west, east)).toBeCloseTo(90);
    expect(computeBearingDeg(east, west)).toBeCloseTo(270);
  });
});

describe('across the North Pole', () => {
  const near = {lat: 89.999, lon: 10};
  const far = {lat: 89.999, lon: -170};

  test('measures over the pole', () => {
    expect(computeDistanceM(near, far)).toBeCloseTo(222.39, 1);
  });

  test('points north', () => {
    expect(getCardinalDirection(computeBearingDeg(near, far))).toBe('north');
  });
});

test.each([
  [{lat: 0.01, lon: 0}, 0, 'north'],
  [{lat: 0.01, lon: 0.01}, 45, 'northEast'],
  [{lat: -0.01, lon: 0}, 180, 'south'],
  [{lat: 0.01, lon: -0.01}, 315, 'northWest'],
])('finds %j at %d degrees, %s', (target, expectedDeg, expectedDirection) => {
  const bearingDeg = computeBearingDeg(ORIGIN, target);

  expect(bearingDeg).toBeCloseTo(expectedDeg);
  expect(getCardinalDirection(bearingDeg)).toBe(expectedDirection);
});

test('calls a bearing just below 360 north', () => {
  expect(getCardinalDirection(359)).toBe('north');
});

test('turns the arrow by the bearing minus the heading', () => {
  expect(computeArrowDeg(10, 350)).toBe(20);
  expect(computeArrowDeg(90, 180)).toBe(270);
});

test('names an arrow at 270 degrees left', () => {
  expect(getRelativeDirection(270)).toBe('left');
});

test('rotates the short way across north', () => {
  expect(getAngleDifference(350, 10)).toBe(20);
  expect(getAngleDifference(10, 350)).toBe(-20);
});

test.each([
  [0, 0, 'meters'],
  [999.4, 999, 'meters'],
  [999.5, 1, 'kilometers'],
  [1000, 1, 'kilometers'],
  [1349, 1.3, 'kilometers'],
])('rounds %d m to %d %s', (distanceM, value, unit) => {
  expect(roundDistance(distanceM)).toEqual({value, unit});
});

test('writes coordinates with five decimals', () => {
  expect(formatCoordinates({lat: -33.9, lon: 151.123456})).toBe(
    '-33.90000, 151.12346',
  );
});

test('gives a bounded distance and bearing for any two points', () => {
  fc.assert(
    fc.property(POINT, POINT, (from, to) => {
      expect(computeDistanceM(from, to)).toBeLessThan(181 * METERS_PER_DEGREE);
      expect(computeBearingDeg(from, to)).toBeGreaterThanOrEqual(0);
      expect(computeBearingDeg(from, to)).toBeLessThan(360);
    }),
    {seed: 1},
  );
});
