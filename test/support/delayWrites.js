import {waitForDelay} from '../../src/utils/time';

/** Makes each storage write of `phone` take `delayMs` of virtual time. */
export const delayWrites = ({fakes: {clock, keyValueStore}}, delayMs) => {
  const {setMany} = keyValueStore;
  keyValueStore.setMany = async valuesByKey => {
    await waitForDelay(clock, delayMs);
    await setMany(valuesByKey);
  };
};
