import {ACTIONS} from './actions';
import {createSimulation} from './createSimulation';
import {parseScenario} from './parseScenario';
import {playEvents} from './playEvents';

/**
 * Runs a scenario on the shipped runtime. Returns its `result`, and the
 * `phones` in their final state.
 */
export const runScenario = async input => {
  const scenario = parseScenario(input);
  const simulation = await createSimulation(scenario);
  const result = await playEvents({
    scenario,
    scheduler: simulation.network.scheduler,
    startEvent: event =>
      ACTIONS[event.action].startAction({
        simulation,
        event,
        phone: simulation.getPhone(event.phoneName),
        recipient: simulation.getPhone(event.recipientName),
      }),
  });
  return {result, phones: simulation.phones};
};
