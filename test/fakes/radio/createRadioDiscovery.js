const ENDPOINT_LOST_DELAY_MS = 15000;
const ENDPOINT_LOST_RATE = 0.5;

/**
 * Reports each advertisement once per discovery session, and its loss only
 * some of the time, as Nearby does.
 */
export const createRadioDiscovery = medium => {
  const {scheduler, random, options} = medium;

  const isVisible = (device, advertisement) =>
    advertisement.device.advertisement === advertisement &&
    medium.isInRange(device, advertisement.device);

  const scheduleFound = (device, session, advertisement) => {
    session.pending.add(advertisement);
    scheduler.startTimer(medium.drawDurationMs(options.discoveryMs), () => {
      session.pending.delete(advertisement);
      if (device.discovery === session && isVisible(device, advertisement)) {
        const {endpointId, endpointInfo} = advertisement;
        session.found.add(advertisement);
        device.events.emit('endpointFound', {endpointId, endpointInfo});
      }
    });
  };

  const scheduleLost = (device, session, advertisement) => {
    session.pending.add(advertisement);
    scheduler.startTimer(ENDPOINT_LOST_DELAY_MS, () => {
      session.pending.delete(advertisement);
      if (
        device.discovery === session &&
        !isVisible(device, advertisement) &&
        random.getFloat() < ENDPOINT_LOST_RATE
      ) {
        const {endpointId} = advertisement;
        session.found.delete(advertisement);
        device.events.emit('endpointLost', {endpointId});
      }
    });
  };

  const updatePair = (device, advertiser) => {
    const session = device.discovery;
    const advertisement = advertiser.lastAdvertisement;
    if (!session || !advertisement || session.pending.has(advertisement)) {
      return;
    }
    const isFound = session.found.has(advertisement);
    if (isFound !== isVisible(device, advertisement)) {
      (isFound ? scheduleLost : scheduleFound)(device, session, advertisement);
    }
  };

  /** Call after `device` moved, or its advertising or discovery changed. */
  const updateDevice = device =>
    medium.devices
      .filter(other => other !== device)
      .forEach(other => {
        updatePair(device, other);
        updatePair(other, device);
      });

  return {updateDevice};
};
