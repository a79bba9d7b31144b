import {
  selectFailedCheckCount,
  selectShouldOfferPowerSaving,
} from '../../src/redux/checksSlice';
import {ensurePermission, fixCheck} from '../../src/redux/checksThunks';
import {createSinglePhone} from '../support/createTestNetwork';

test('notices on resume that permissions were granted in Settings', async () => {
  const {network, phone} = await createSinglePhone({
    permissionStatus: 'blocked',
  });
  const countBefore = selectFailedCheckCount(phone.getState());
  Object.assign(phone.fakes.permissions.statuses, {
    nearby: 'granted',
    location: 'granted',
    notifications: 'granted',
  });

  phone.fakes.system.setForeground(true);
  await network.advanceTime(0);

  expect([countBefore, selectFailedCheckCount(phone.getState())]).toEqual([
    3, 0,
  ]);
});

test.each(['bluetooth', 'wifi', 'location', 'battery'])(
  'opens the %s setting to fix it',
  async id => {
    const {phone} = await createSinglePhone();

    await phone.dispatch(fixCheck(id));

    expect(phone.fakes.system.openedTargets).toEqual([`settings:${id}`]);
  },
);

test("opens the app's settings to fix a blocked permission", async () => {
  const {phone} = await createSinglePhone({permissionStatus: 'blocked'});

  await phone.dispatch(fixCheck('nearby'));

  expect(phone.fakes.system.openedTargets).toEqual(['settings:app']);
});

test('routes to the rationale when a needed permission is refused', async () => {
  const {phone} = await createSinglePhone({permissionStatus: 'blocked'});

  await phone.dispatch(ensurePermission('camera'));

  expect(phone.getState().app.pendingRoute).toEqual({
    name: 'PermissionRationale',
    params: {permission: 'camera'},
  });
});

test.each([
  [0.21, false],
  [0.2, true],
])(
  'at battery level %d, offering power saving is %s',
  async (batteryLevel, expected) => {
    const {network, phone} = await createSinglePhone();

    phone.fakes.system.updateDeviceState({batteryLevel});
    await network.advanceTime(0);

    expect(selectShouldOfferPowerSaving(phone.getState())).toBe(expected);
  },
);
