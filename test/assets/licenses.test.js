import {collectLicenses} from '../../dev/licenses/collectLicenses';
import packageJson from '../../package.json';
import licenses from '../../src/assets/licenses.json';

test('the bundled licenses are what `npm run licenses` generates', () => {
  expect(licenses).toEqual(collectLicenses());
});

test('the bundled licenses cover every dependency but the patch tool', () => {
  const names = licenses.packages.map(({name}) => name);

  const missingNames = Object.keys(packageJson.dependencies).filter(
    name => !names.includes(name),
  );

  expect(missingNames).toEqual(['patch-package']);
});
