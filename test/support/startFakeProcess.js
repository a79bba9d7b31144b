const STATELESS_SERVICE_NAMES = ['crypto', 'random', 'views'];

// The result of any call from a dead process: a promise that never settles,
// callable in place of a cancel function.
const createDeadResult = () => {
  const doNothing = () => {};
  const pendingPromise = new Promise(doNothing);
  return Object.assign(doNothing, {
    then: pendingPromise.then.bind(pendingPromise),
    catch: pendingPromise.catch.bind(pendingPromise),
    finally: pendingPromise.finally.bind(pendingPromise),
  });
};

/**
 * Gives one process access to `fakes`. After `kill`, that process receives no
 * events or timers, and its calls have no effect.
 */
export const startFakeProcess = fakes => {
  const unsubscribers = [];
  let isAlive = true;

  const bindMember = (service, name) => {
    if (typeof service[name] !== 'function') {
      return service[name];
    }
    return (...args) => {
      if (!isAlive) {
        return createDeadResult();
      }
      const result = service[name](...args);
      if (name === 'on') {
        unsubscribers.push(result);
      }
      return result;
    };
  };

  const bindService = service =>
    Object.fromEntries(
      Object.keys(service).map(name => [name, bindMember(service, name)]),
    );

  const services = Object.fromEntries(
    Object.entries(fakes).map(([name, service]) => [
      name,
      STATELESS_SERVICE_NAMES.includes(name) ? service : bindService(service),
    ]),
  );
  services.clock.getMonotonicMs = fakes.clock.getMonotonicMs;
  services.clock.getWallClockMs = fakes.clock.getWallClockMs;

  const kill = () => {
    isAlive = false;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    Object.values(fakes).forEach(service => service.handleProcessDeath?.());
  };

  return {services, kill};
};
