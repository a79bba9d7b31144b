import {startServices} from './support/installAndroid';

const COORDINATES = {latitude: 46.5, longitude: 8.1, accuracy: 12};
const POSITION_UNAVAILABLE = {code: 2, message: 'No provider'};

describe('location', () => {
  test('dates the cached fix by its age', async () => {
    const {location, native, clock} = await startServices();
    jest.spyOn(clock, 'getWallClockMs').mockReturnValue(100000);
    native.EarshotGeo.getLastLocation.mockReturnValue({
      ...COORDINATES,
      ageMs: 60000,
    });

    expect(await location.getLastFix()).toEqual({
      lat: 46.5,
      lon: 8.1,
      accuracyM: 12,
      measuredAtMs: 40000,
    });
  });

  test('keeps GPS on for the remaining watcher', async () => {
    const {location, emitEvent} = await startServices();
    const onFix = jest.fn();
    const stopFirst = location.watchPosition(jest.fn(), jest.fn());
    location.watchPosition(onFix, jest.fn());

    stopFirst();
    emitEvent('geolocationDidChange', {coords: COORDINATES});

    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({lat: 46.5}));
  });

  test('turns GPS off after the last watcher', async () => {
    const {location, native} = await startServices();

    location.watchPosition(jest.fn(), jest.fn())();

    expect(native.RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['LOCATION_DENIED', {code: 1}, true],
    ['LOCATION_OFF', POSITION_UNAVAILABLE, false],
    ['LOCATION_UNAVAILABLE', POSITION_UNAVAILABLE, true],
  ])('reports %s', async (code, failure, isLocationOn) => {
    const {location, native, emitEvent, flushPromises} = await startServices();
    const onError = jest.fn();
    native.RNDeviceInfo.isLocationEnabled.mockResolvedValue(isLocationOn);
    location.watchPosition(jest.fn(), onError);

    emitEvent('geolocationError', failure);
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({code}));
  });

  test('resumes a failed watch when location is switched on', async () => {
    const {location, native, emitEvent} = await startServices();
    location.watchPosition(jest.fn(), jest.fn());
    emitEvent('geolocationError', POSITION_UNAVAILABLE);

    emitEvent('EarshotDevice.stateChanged');

    expect(native.RNFusedLocation.startObserving).toHaveBeenCalledTimes(2);
  });
});

describe('compass', () => {
  test('gives a heading to every watcher', async () => {
    const {compass, emitEvent} = await startServices();
    const onHeading = jest.fn();
    compass.watchHeading(onHeading);
    compass.watchHeading(onHeading);

    emitEvent('HeadingUpdated', {heading: 270});

    expect(onHeading.mock.calls).toEqual([[270], [270]]);
  });

  test('stops the sensor after the last watcher', async () => {
    const {compass, native} = await startServices();
    const stopFirst = compass.watchHeading(jest.fn());
    const stopSecond = compass.watchHeading(jest.fn());

    stopFirst();
    expect(native.CompassHeading.stop).not.toHaveBeenCalled();

    stopSecond();
    expect(native.CompassHeading.stop).toHaveBeenCalledTimes(1);
  });
});
