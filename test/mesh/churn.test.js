import fc from 'fast-check';

import {areAllReachable, createSettledMesh} from './support/createMeshNetwork';

const NODE_COUNT = 7;

const ACTIONS = {
  move: (node, x) => node.moveTo(x, 0),
  restart: node => node.restart(),
  rejoin: node => node.goOnline(),
  dropLinks: node => node.fakes.nearby.dropLinks(),
  toggleWifi: ({fakes: {nearby}}) =>
    nearby.setRadioState({isWifiOn: !nearby.device.radioState.isWifiOn}),
};

const STEPS_ARBITRARY = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    nodeIndex: fc.nat(NODE_COUNT - 1),
    x: fc.nat(200),
    delayMs: fc.nat(12000),
  }),
  {minLength: 15, maxLength: 30},
);

const getWakeLockMs = nodes =>
  nodes.reduce((total, {fakes}) => total + fakes.clock.getWakeLockTotalMs(), 0);

test('comes to rest fully joined after random moves, restarts and dropped links', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(1000), STEPS_ARBITRARY, async (seed, steps) => {
      const {nodes, advanceTime} = await createSettledMesh(
        Array(NODE_COUNT).fill({}),
        {seed},
      );
      for (const {actionName, nodeIndex, x, delayMs} of steps) {
        await ACTIONS[actionName](nodes[nodeIndex], x);
        await advanceTime(delayMs);
      }
      nodes.forEach(node => node.moveTo(0, 0));
      await advanceTime(120000);
      const wakeLockMs = getWakeLockMs(nodes);
      await advanceTime(60000);

      expect({
        isJoined: areAllReachable(nodes),
        isAtRest: getWakeLockMs(nodes) - wakeLockMs < 1000,
        errors: nodes.flatMap(node => node.errors),
      }).toEqual({isJoined: true, isAtRest: true, errors: []});
    }),
    {seed: 1, numRuns: 5, endOnFailure: true},
  ));
