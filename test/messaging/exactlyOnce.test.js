import fc from 'fast-check';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {
  getMessaging,
  readAllMessages,
  reloadMessage,
  sendTextTo,
} from './messagingHelpers';

const PHONE_COUNT = 4;
const SPACING_M = 40;
const SEED = 1;
const RUN_COUNT = 8;

const PHONE_INDEX = fc.nat(PHONE_COUNT - 1);
const CLOCK_OFFSET = fc.constantFrom(
  0,
  -HOUR_MS,
  5 * MINUTE_MS,
  -9999 * DAY_MS,
  999 * DAY_MS,
);

const createStep = (action, fields) =>
  fc.record({
    action: fc.constant(action),
    phoneIndex: PHONE_INDEX,
    delayMs: fc.constantFrom(0, 40, 100, 2000, 15000, 40000),
    ...fields,
  });

const STEP = fc.oneof(
  {weight: 4, arbitrary: createStep('sendText', {otherIndex: PHONE_INDEX})},
  {weight: 2, arbitrary: createStep('movePhone', {slot: fc.nat(7)})},
  createStep('restartPhone'),
  createStep('dropLinks'),
);

const createFixture = async (seed, clockOffsets) => {
  const {network, phones} = await createChain(
    clockOffsets.map((clockOffsetMs, index) => ({
      name: `P${index}`,
      clockOffsetMs,
    })),
    {seed},
  );
  const receivedKeys = [];
  const earlyReceipts = [];

  const watchPhone = phone => {
    getMessaging(phone).on('messageReceived', ({wireId}) =>
      receivedKeys.push(phone.id + wireId),
    );
    getMessaging(phone).on('conversationChanged', ({savedMessages}) =>
      savedMessages.forEach(({receiverIds, wireId}) =>
        earlyReceipts.push(
          ...receiverIds.filter(id => !receivedKeys.includes(id + wireId)),
        ),
      ),
    );
  };

  phones.forEach(watchPhone);
  return {network, phones, watchPhone, receivedKeys, earlyReceipts, sent: []};
};

const ACTIONS = {
  sendText: async ({phones, sent}, phone, {otherIndex}) => {
    const recipient = phones[otherIndex] === phone ? null : phones[otherIndex];
    const seenIds = (await readAllMessages(phone, recipient)).map(
      ({wireId}) => wireId,
    );
    const message = await sendTextTo(phone, recipient, `text ${sent.length}`);
    sent.push({phone, recipient, message, seenIds});
  },
  movePhone: (fixture, phone, {slot}) => phone.moveTo(slot * SPACING_M, 0),
  restartPhone: async ({watchPhone}, phone) => {
    await phone.restart();
    watchPhone(phone);
  },
  dropLinks: async ({network}, phone) => {
    phone.fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    await network.advanceTime(100);
    phone.fakes.nearby.setRadioState({isBluetoothOn: true, isWifiOn: true});
  },
};

const checkMessage = async (phones, {phone, recipient, message, seenIds}) => {
  const receivers = recipient
    ? [recipient]
    : phones.filter(other => other !== phone);
  expect(await reloadMessage(phone, message)).toMatchObject({
    status: 'delivered',
    receivedCount: receivers.length,
  });
  for (const receiver of receivers) {
    const wireIds = (await readAllMessages(receiver, recipient && phone)).map(
      ({wireId}) => wireId,
    );
    const idsFromHere = wireIds.slice(wireIds.indexOf(message.id));
    expect(wireIds.filter(id => id === message.id)).toHaveLength(1);
    expect(idsFromHere.filter(id => seenIds.includes(id))).toEqual([]);
  }
};

test('each message is shown once, after its causes, and is never marked delivered early', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(1000),
      fc.array(CLOCK_OFFSET, {minLength: PHONE_COUNT, maxLength: PHONE_COUNT}),
      fc.array(STEP, {minLength: 20, maxLength: 30}),
      async (seed, clockOffsets, steps) => {
        const fixture = await createFixture(seed, clockOffsets);
        const {network, phones, receivedKeys} = fixture;
        for (const step of steps) {
          await ACTIONS[step.action](fixture, phones[step.phoneIndex], step);
          await network.advanceTime(step.delayMs);
        }
        phones.forEach((phone, index) => phone.moveTo(index * SPACING_M, 0));
        await network.advanceTime(3 * MINUTE_MS);

        expect(fixture.earlyReceipts).toEqual([]);
        expect(new Set(receivedKeys).size).toBe(receivedKeys.length);
        for (const sending of fixture.sent) {
          await checkMessage(phones, sending);
        }
      },
    ),
    {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true},
  ));
