import {MINUTE_MS} from '../../../src/utils/time';
import {SAMPLE_CAST} from '../sampleCast';

const FAMILY_KEYS = ['aiko', 'mateo', 'noor'];

const finishOnboarding = async stage => {
  const phone = await stage.addNewPhone({permissionStatus: 'denied'});
  await stage.typeText(stage.t('profile.name'), 'Rin');
  await stage.press(stage.t('common.continue'));
  await stage.press(stage.t('permissions.allow'));
  return phone;
};

const addPeople = async (stage, keys, {number, passphrase}) => {
  const people = [];
  for (const key of keys) {
    people.push(
      await stage.addPhone({...SAMPLE_CAST[key], channel: number, passphrase}),
    );
  }
  await stage.waitUntil(
    () => stage.phones[0].getState().peers.ids.length === keys.length,
  );
  return people;
};

const inviteFamily = async stage => {
  const phone = await finishOnboarding(stage);
  const getChannel = () => phone.getState().connection.channel;
  await stage.press(stage.t('channel.createGroup'));
  await stage.waitUntil(() => getChannel().passphrase);
  await addPeople(stage, FAMILY_KEYS, getChannel());
};

const loseFriend = async stage => {
  const {aiko} = await stage.addCast(['aiko', 'mateo']);
  await stage.press(stage.t('common.nearbyCount', {count: 2}));
  await stage.longPress('Aiko');
  await stage.press(stage.t('people.alertOn'));
  await stage.moveOutOfRange(aiko);
  await stage.advanceTime(3 * MINUTE_MS);
};

export default {
  'trailhead-invite': inviteFamily,
  'trailhead-group': async stage => {
    await inviteFamily(stage);
    await stage.press(stage.t('common.done'));
  },
  'festival-nearby': loseFriend,
  'festival-outbox': async stage => {
    await loseFriend(stage);
    await stage.press('Aiko');
    await stage.typeText(stage.t('composer.direct'), 'Meet at the big wheel');
    await stage.press(stage.t('common.send'));
    const [, aiko, mateo] = stage.phones;
    await stage.sendText(mateo, aiko, 'Where did you go?');
    await stage.advanceTime(MINUTE_MS);
    await stage.openRoute('Outbox');
  },
  'storm-group': async stage => {
    const phone = await finishOnboarding(stage);
    await stage.press(stage.t('common.goOnline'));
    const {channel} = phone.getState().connection;
    const [aiko, mateo] = await addPeople(stage, ['aiko', 'mateo'], channel);
    await stage.sendText(aiko, null, 'Power is out on Elm Street. All OK?');
    await stage.sendText(mateo, null, 'We have a generator at number 12');
    await stage.typeText(stage.t('composer.group'), 'Fine here. Coming over');
    await stage.press(stage.t('common.send'));
    await stage.advanceTime(5000);
  },
};
