import {getSafetyNumber, updatePeer} from '../../../src/redux/peerThunks';
import {peersChanged, selectPeerById} from '../../../src/redux/peersSlice';
import {MINUTE_MS} from '../../../src/utils/time';
import {moveOutOfRange} from '../../messaging/messagingHelpers';
import {renderRin} from './chatHelpers';

const renderNearby = async options => {
  const app = await renderRin(options);
  await app.openRoute('Nearby');
  return app;
};

const renderScanner = async () => {
  const app = await renderRin({otherNames: ['Jonas']});
  await app.openRoute('SafetyNumber', {peerId: app.aiko.id});
  await app.pressControl('Scan their code');
  const scanCodeFor = phone => {
    const {qrText} = app.aiko.dispatch(getSafetyNumber(phone.id));
    return app.runInAct(() => app.rin.fakes.views.scanCode(qrText));
  };
  return {...app, scanCodeFor};
};

const getAiko = app => selectPeerById(app.rin.getState(), app.aiko.id);

test('shows the relay and the hop count of a distant person', async () => {
  const app = await renderNearby({otherNames: ['Jonas']});

  expect(app.getControl(/Jonas/)).toHaveTextContent(/via Aiko.*1 hop/);
});

test('keeps counting since a person was last seen', async () => {
  const app = await renderNearby({
    prepare: ({network, aiko}) => moveOutOfRange(network, aiko),
  });

  await app.advanceTime(10 * MINUTE_MS);

  expect(app.getByText('Last seen 10 min ago')).toBeOnTheScreen();
});

test('tells two people with one name apart', async () => {
  const app = await renderNearby({otherNames: ['Aiko']});

  const labels = app.getAllByText(/^Aiko #/).map(text => text.props.children);

  expect(new Set(labels).size).toBe(2);
});

test('filters 100 people by name, ignoring accents', async () => {
  const app = await renderNearby();
  const peers = Array.from({length: 99}, (_, index) => ({
    ...getAiko(app),
    id: `peer-${index}`,
    name: index === 98 ? 'Zoë' : `Hiker ${index}`,
  }));
  await app.dispatch(peersChanged(peers));

  await app.typeText('Find a person', 'zoe');

  expect(app.getByText('Zoë')).toBeOnTheScreen();
  expect(app.queryByText(/Hiker/)).toBeNull();
});

test('mutes a person from the long-press menu', async () => {
  const app = await renderNearby();

  await app.longPressControl(/Aiko/);
  await app.pressControl(/Mute/);

  expect(app.getByLabelText('Muted')).toBeOnTheScreen();
});

test('turns the drop-out alert on from the long-press menu', async () => {
  const app = await renderNearby();

  await app.longPressControl(/Aiko/);
  await app.pressControl(/Alert me if they drop out/);

  expect(getAiko(app).isDropOutAlertOn).toBe(true);
});

test('vibrates when a long press opens the menu', async () => {
  const app = await renderNearby();

  await app.longPressControl(/Aiko/);

  expect(app.rin.fakes.vibrator.calls).toHaveLength(1);
});

test('marks a person whose drop-out alert is on', async () => {
  const app = await renderNearby();

  await app.dispatch(updatePeer(app.aiko.id, {isDropOutAlertOn: true}));

  expect(app.getByLabelText('Drop-out alert is on')).toBeOnTheScreen();
});

test('removes a blocked person from Nearby', async () => {
  const app = await renderNearby();

  await app.longPressControl(/Aiko/);
  await app.pressControl('Block');
  await app.pressControl('Block');

  expect(app.queryByText('Aiko')).toBeNull();
});

test('unblocks a person from the blocked list', async () => {
  const app = await renderRin();
  await app.dispatch(updatePeer(app.aiko.id, {blocked: true}));
  await app.openRoute('BlockedPeers');

  await app.pressControl('Unblock');

  expect(app.getByText('Nobody is blocked')).toBeOnTheScreen();
});

test('verifies a person whose code matches', async () => {
  const app = await renderScanner();

  await app.scanCodeFor(app.rin);

  expect(app.getByText('Verified')).toBeOnTheScreen();
});

test('warns about a code that does not match', async () => {
  const app = await renderScanner();

  await app.scanCodeFor(app.network.phones.at(-1));

  expect(app.getByText(/The codes don't match/)).toBeOnTheScreen();
  expect(getAiko(app).verified).toBe(false);
});
