import {createTestNetwork} from '../support/createTestNetwork';
import {startServices} from './support/installAndroid';

// These are whole libraries, of which the app calls a documented part.
const LIBRARY_SERVICE_NAMES = ['crypto', 'keyValueStore'];

test('the fakes have every member of the native services', async () => {
  const {services} = await startServices();
  const {fakes} = await createTestNetwork().addPhone({name: 'Rin'});

  const missingMembers = Object.entries(services)
    .filter(([name]) => !LIBRARY_SERVICE_NAMES.includes(name))
    .flatMap(([name, service]) =>
      Object.keys(service)
        .filter(member => typeof fakes[name][member] !== typeof service[member])
        .map(member => `${name}.${member}`),
    );

  expect(missingMembers).toEqual([]);
});
