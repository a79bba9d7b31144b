const SPACING_M = 40;
const OUT_OF_RANGE_M = 800;
const ORIGIN = {lat: 46.57712, lon: 8.00531};
const METERS_PER_DEGREE_LAT = 111195;
const METERS_PER_DEGREE_LON = 76430;

/** Puts phone `index` in a line with the others, or far from all of them. */
export const setPhonePosition = (phone, index, isInRange) => {
  const x = index * SPACING_M;
  const y = isInRange ? 0 : OUT_OF_RANGE_M + index * 2 * SPACING_M;
  phone.moveTo(x, y);
  phone.fakes.location.position = {
    lat: ORIGIN.lat + y / METERS_PER_DEGREE_LAT,
    lon: ORIGIN.lon + x / METERS_PER_DEGREE_LON,
    accuracyM: 8,
  };
};

export const isPhoneInRange = phone => phone.fakes.nearby.device.y === 0;
