import {updateSettings} from '../../src/redux/settingsThunks';
import {createTestNetwork} from '../support/createTestNetwork';

const createPhoneInLanguage = async systemTag => {
  const network = createTestNetwork();
  const phone = await network.addPhone({name: 'A'});
  phone.fakes.system.languageTags = [systemTag];
  await phone.restart();
  await network.advanceTime(1000);
  return {network, phone};
};

const getI18n = phone => phone.runtime.context.i18n;

test('loads no language but the active one and the English source', async () => {
  const {phone} = await createPhoneInLanguage('zh-TW');

  expect(Object.keys(getI18n(phone).store.data)).toEqual(['en', 'zh-Hant']);
});

test("prefers the chosen language to the system's", async () => {
  const {network, phone} = await createPhoneInLanguage('de-DE');

  await phone.dispatch(updateSettings({language: 'fr'}));
  await network.advanceTime(0);

  expect(getI18n(phone).language).toBe('fr');
});

test('is online again after the restart for a right-to-left language', async () => {
  const {phone} = await createPhoneInLanguage('ar-EG');

  expect(phone.fakes.system.isRightToLeft).toBe(true);
  expect(phone.getState().connection.status).toBe('online');
});
