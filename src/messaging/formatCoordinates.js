const DECIMAL_COUNT = 5;

/** Returns decimal degrees in the form that map apps accept. */
export const formatCoordinates = ({lat, lon}) =>
  `${lat.toFixed(DECIMAL_COUNT)}, ${lon.toFixed(DECIMAL_COUNT)}`;
