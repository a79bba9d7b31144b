import {createRuntime} from '../../src/runtime/createRuntime';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {startFakeProcess} from './startFakeProcess';

/** A fake device that runs the shipped runtime. Call `launch` to start it. */
export const createFakePhone = ({name, onLaunch, ...deviceOptions}) => {
  let appProcess = null;

  const phone = {
    name,
    runtime: null,
    loggedErrors: [],
    fakes: createFakeDevice({
      ...deviceOptions,
      onRestartRequest: () =>
        deviceOptions.scheduler.startTimer(0, phone.restart),
    }),
    get id() {
      return phone.getState().profile.id;
    },
    getState: () => phone.runtime.store.getState(),
    dispatch: action => phone.runtime.store.dispatch(action),
    moveTo: (x, y) => phone.fakes.nearby.moveTo(x, y),
    launch: async () => {
      appProcess = startFakeProcess(phone.fakes);
      phone.runtime = createRuntime(appProcess.services);
      phone.runtime.context.logger.on('error', entry =>
        phone.loggedErrors.push(entry),
      );
      onLaunch?.(phone);
      await phone.runtime.started;
    },
    kill: () => appProcess.kill(),
    restart: () => {
      phone.kill();
      return phone.launch();
    },
  };
  return phone;
};
