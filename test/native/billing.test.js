import {createNativeError} from '../fakes/createNativeError';
import {startServices} from './support/installAndroid';

const PAID = {productId: 'premium', token: 'token', isPurchased: true};

const startBilling = async () => {
  const {billing, native} = await startServices();
  return {billing, native, store: native.EarshotBilling};
};

test('acknowledges a new purchase', async () => {
  const {billing, store} = await startBilling();
  store.launchPurchase.mockReturnValue([PAID]);

  expect(await billing.purchase()).toBe('owned');
  expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
});

test('grants a paid purchase whose acknowledgement fails', async () => {
  const {billing, store} = await startBilling();
  store.launchPurchase.mockReturnValue([PAID]);
  store.acknowledgePurchase.mockRejectedValue(createNativeError('12'));

  expect(await billing.purchase()).toBe('owned');
});

test('neither grants nor acknowledges a pending purchase', async () => {
  const {billing, store} = await startBilling();
  store.launchPurchase.mockReturnValue([
    {...PAID, isPurchased: false, isPending: true},
  ]);

  expect(await billing.purchase()).toBe('pending');
  expect(store.acknowledgePurchase).not.toHaveBeenCalled();
});

test('resolves a dismissed purchase sheet as cancelled', async () => {
  const {billing, store} = await startBilling();
  store.launchPurchase.mockRejectedValue(createNativeError('1'));

  expect(await billing.purchase()).toBe('cancelled');
});

test('restores a product that is already owned', async () => {
  const {billing, store} = await startBilling();
  store.launchPurchase.mockRejectedValue(createNativeError('7'));
  store.queryPurchases.mockReturnValue([{...PAID, isAcknowledged: true}]);

  expect(await billing.purchase()).toBe('owned');
});

test('reports a refunded purchase as not owned', async () => {
  const {billing} = await startBilling();

  expect(await billing.isOwned()).toBe(false);
});

test('does not trust the store without validated internet', async () => {
  const {billing, native} = await startBilling();
  native.EarshotDevice.getState.mockReturnValue({hasInternet: false});

  await expect(billing.isOwned()).rejects.toMatchObject({
    code: 'NEEDS_INTERNET',
  });
});

test.each([
  ['12', 'NEEDS_INTERNET'],
  ['3', 'STORE_UNAVAILABLE'],
])('maps response code %s to %s', async (responseCode, code) => {
  const {billing, store} = await startBilling();
  store.connect.mockRejectedValue(createNativeError(responseCode));

  await expect(billing.getPrice()).rejects.toMatchObject({code});
});
