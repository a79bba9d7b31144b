import {nodeCrypto} from '../fakes/nodeCrypto';
import {createFakeNetwork} from './createFakeNetwork';
import {createScheduler} from './createScheduler';

const CHAIN_SPACING_M = 40;
export const OUT_OF_RANGE_M = 10000;

/** A network in virtual time. `options` holds `seed` and `radio`. */
export const createTestNetwork = options =>
  createFakeNetwork({
    scheduler: createScheduler(),
    crypto: nodeCrypto,
    ...options,
  });

export const canReach = (phone, other) =>
  phone.runtime.context.mesh.getRoute(other.id) !== null;

/**
 * Returns `{network, phones}` with the phones in a line, each in radio range
 * of its neighbors only, once all can reach each other. An entry of
 * `phoneOptions` is a name, or the options of `addPhone`.
 */
export const createChain = async (phoneOptions, networkOptions) => {
  const network = createTestNetwork(networkOptions);
  for (const [index, options] of phoneOptions.entries()) {
    await network.addPhone({
      x: index * CHAIN_SPACING_M,
      ...(typeof options === 'string' ? {name: options} : options),
    });
  }
  const {phones} = network;
  await network.waitUntil(() =>
    phones.every(phone =>
      phones.every(other => other === phone || canReach(phone, other)),
    ),
  );
  return {network, phones};
};
