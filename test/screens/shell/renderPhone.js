import {createTestNetwork} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';

const renderNetwork = async network => {
  const {screens, ...helpers} = await renderPhones({network});
  return {...screens[0], ...helpers, network, fakes: network.phones[0].fakes};
};

/** Renders one onboarded phone named Rin. `options` go to `addPhone`. */
export const renderPhone = async options => {
  const network = createTestNetwork();
  await network.addPhone({name: 'Rin', isOnline: false, ...options});
  return renderNetwork(network);
};

/** Renders a fresh install that has been granted no permission. */
export const renderNewPhone = async () => {
  const network = createTestNetwork();
  await network.addNewPhone({name: 'Rin', permissionStatus: 'denied'});
  return renderNetwork(network);
};
