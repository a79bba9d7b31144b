import {renderPhone} from './renderPhone';

const OWNED_TEXT = 'You have Premium';

const renderPremium = async () => {
  const app = await renderPhone();
  await app.openRoute('Premium');
  return app;
};

test('buys Premium at the store’s price', async () => {
  const app = await renderPremium();

  await app.pressControl('Get Premium for $4.99');

  expect(app.getByText(OWNED_TEXT)).toBeOnTheScreen();
});

test('says "Purchase needs internet" without internet', async () => {
  const app = await renderPremium();
  await app.runInAct(() =>
    app.fakes.system.updateDeviceState({hasInternet: false}),
  );

  await app.pressControl(/^Get Premium/);

  expect(app.getByText('Purchase needs internet')).toBeOnTheScreen();
});

test('explains a pending payment and grants nothing', async () => {
  const app = await renderPremium();
  app.fakes.billing.purchaseResult = 'pending';

  await app.pressControl(/^Get Premium/);

  expect(app.getByText(/Your payment is pending/)).toBeOnTheScreen();
  expect(app.phone.getState().settings.premium).toBe(false);
});

test('offers the purchase again after a cancelled one', async () => {
  const app = await renderPremium();
  app.fakes.billing.purchaseResult = 'cancelled';

  await app.pressControl(/^Get Premium/);

  expect(app.getControl(/^Get Premium/)).toBeEnabled();
});

test('restores a purchase made on another phone', async () => {
  const app = await renderPremium();
  app.fakes.billing.ownership = 'owned';

  await app.pressControl('Restore purchase');

  expect(app.getByText(OWNED_TEXT)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const app = await renderPremium();

  await app.pressControl('Restore purchase');

  expect(app.getByText(/No purchase was found/)).toBeOnTheScreen();
});
