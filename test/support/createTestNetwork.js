import {nodeCrypto} from '../fakes/nodeCrypto';
import {createFakeNetwork} from './createFakeNetwork';
import {createScheduler} from './createScheduler';
import {canReach} from './reachability';

const CHAIN_SPACING_M = 40;

/** A network in virtual time. `options` holds `seed` and `radio`. */
export const createTestNetwork = options =>
  createFakeNetwork({
    scheduler: createScheduler(),
    crypto: nodeCrypto,
    ...options,
  });

/** Returns `{network, phone}`. `options` are those of `addPhone`. */
export const createSinglePhone = async options => {
  const network = createTestNetwork();
  return {network, phone: await network.addPhone({name: 'Rin', ...options})};
};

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
