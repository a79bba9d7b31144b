import {MINUTE_MS} from '../../../src/utils/time';
import {SAMPLE_PHONES} from '../samplePhones';

const FAMILY_KEYS = ['aiko', 'mateo', 'noor'];

const finishOnboarding = async driver => {
  const phone = await driver.addNewPhone({permissionStatus: 'denied'});
  await driver.typeText(driver.t('profile.name'), 'Rin');
  await driver.press(driver.t('common.continue'));
  await driver.press(driver.t('permissions.allow'));
  return phone;
};

const addPhones = async (driver, keys, {number, passphrase}) => {
  const phones = [];
  for (const key of keys) {
    phones.push(
      await driver.addPhone({
        ...SAMPLE_PHONES[key],
        channel: number,
        passphrase,
      }),
    );
  }
  await driver.waitUntil(
    () => driver.phones[0].getState().peers.ids.length === keys.length,
  );
  return phones;
};

const inviteFamily = async driver => {
  const phone = await finishOnboarding(driver);
  const getChannel = () => phone.getState().connection.channel;
  await driver.press(driver.t('channel.createGroup'));
  await driver.waitUntil(() => getChannel().passphrase);
  await addPhones(driver, FAMILY_KEYS, getChannel());
};

const disconnectPeer = async driver => {
  const {aiko} = await driver.addSamplePhones(['aiko', 'mateo']);
  await driver.press(driver.t('common.nearbyCount', {count: 2}));
  await driver.longPress('Aiko');
  await driver.press(driver.t('people.alertOn'));
  await driver.moveOutOfRange(aiko);
  await driver.advanceTime(3 * MINUTE_MS);
};

export default {
  'trailhead-invite': inviteFamily,
  'trailhead-group': async driver => {
    await inviteFamily(driver);
    await driver.press(driver.t('common.done'));
  },
  'festival-nearby': disconnectPeer,
  'festival-outbox': async driver => {
    await disconnectPeer(driver);
    await driver.press('Aiko');
    await driver.typeText(driver.t('composer.direct'), 'Meet at the big wheel');
    await driver.press(driver.t('common.send'));
    const [, aiko, mateo] = driver.phones;
    await driver.sendText(mateo, aiko, 'Where did you go?');
    await driver.advanceTime(MINUTE_MS);
    await driver.openRoute('Outbox');
  },
  'storm-group': async driver => {
    const phone = await finishOnboarding(driver);
    await driver.press(driver.t('common.goOnline'));
    const {channel} = phone.getState().connection;
    const [aiko, mateo] = await addPhones(driver, ['aiko', 'mateo'], channel);
    await driver.sendText(aiko, null, 'Power is out on Elm Street. All OK?');
    await driver.sendText(mateo, null, 'We have a generator at number 12');
    await driver.typeText(driver.t('composer.group'), 'Fine here. Coming over');
    await driver.press(driver.t('common.send'));
    await driver.advanceTime(5000);
  },
};
