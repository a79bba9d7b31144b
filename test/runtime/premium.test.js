import {purchasePremium, restorePremium} from '../../src/redux/premiumThunks';
import {selectIsPremium, selectSettings} from '../../src/redux/settingsSlice';
import {updateSettings} from '../../src/redux/settingsThunks';
import {createSinglePhone} from '../support/createTestNetwork';

const createResumablePhone = async options => {
  const {network, phone} = await createSinglePhone(options);
  const resumeApp = async () => {
    phone.fakes.system.setForeground(false);
    phone.fakes.system.setForeground(true);
    await network.advanceTime(0);
  };
  return {phone, resumeApp};
};

const isPremium = phone => selectIsPremium(phone.getState());

test.each([
  ['owned', true],
  ['pending', false],
  ['cancelled', false],
])('after a purchase that ends %s, Premium is %s', async (result, expected) => {
  const {phone} = await createResumablePhone();
  phone.fakes.billing.purchaseResult = result;

  await phone.dispatch(purchasePremium());

  expect(isPremium(phone)).toBe(expected);
});

test('restores a purchase made on another phone', async () => {
  const {phone} = await createResumablePhone();
  phone.fakes.billing.ownership = 'owned';

  await phone.dispatch(restorePremium());

  expect(isPremium(phone)).toBe(true);
});

test('grants a pending purchase on resume once it is paid', async () => {
  const {phone, resumeApp} = await createResumablePhone();
  phone.fakes.billing.ownership = 'owned';

  await resumeApp();

  expect(isPremium(phone)).toBe(true);
});

test('keeps Premium across a launch without internet', async () => {
  const {phone, resumeApp} = await createResumablePhone({premium: true});
  phone.fakes.system.updateDeviceState({hasInternet: false});

  await phone.restart();
  await resumeApp();

  expect(isPremium(phone)).toBe(true);
});

test('returns to the free theme after a refund', async () => {
  const {phone, resumeApp} = await createResumablePhone({premium: true});
  await phone.dispatch(updateSettings({theme: 3}));
  phone.fakes.billing.ownership = 'notOwned';

  await resumeApp();

  expect(selectSettings(phone.getState())).toMatchObject({
    premium: false,
    theme: 0,
  });
});
