const EARTH_RADIUS_M = 6371008.8;
const METERS_PER_KILOMETER = 1000;

// Both lists run clockwise from 0 degrees.
const CARDINAL_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];
const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
];

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the same direction in [0, 360). */
export const normalizeAngle = angleDeg => ((angleDeg % 360) + 360) % 360;

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export const getAngleDifference = (fromDeg, toDeg) =>
  normalizeAngle(toDeg - fromDeg + 180) - 180;

/** Returns the haversine distance between two `{lat, lon}` points. */
export const computeDistanceM = (from, to) => {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  // Rounding can push the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

/** Returns the initial great-circle bearing, clockwise from true north. */
export const computeBearingDeg = (from, to) => {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lonDifference = convertToRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeAngle((Math.atan2(east, north) * 180) / Math.PI);
};

/** Returns the arrow's rotation on screen. Both angles are from true north. */
export const computeArrowDeg = (bearingDeg, headingDeg) =>
  normalizeAngle(bearingDeg - headingDeg);

const getOctantIndex = angleDeg =>
  Math.round(normalizeAngle(angleDeg) / 45) % 8;

export const getCardinalDirection = bearingDeg =>
  CARDINAL_DIRECTIONS[getOctantIndex(bearingDeg)];

export const getRelativeDirection = arrowDeg =>
  RELATIVE_DIRECTIONS[getOctantIndex(arrowDeg)];

/** Returns whole meters below 1 km, and kilometers to one decimal above. */
export const roundDistance = distanceM => {
  const meters = Math.round(distanceM);
  return meters < METERS_PER_KILOMETER
    ? {unit: 'meters', value: meters}
    : {
        unit: 'kilometers',
        value: Math.round(distanceM / 100) / 10,
      };
};
