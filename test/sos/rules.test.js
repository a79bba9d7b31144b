import fc from 'fast-check';

import {findAlertToEvict} from '../../src/sos/alertRules';
import {getNextVersion, getVersionAbove} from '../../src/sos/versions';
import {
  addReceiver,
  isUrgentFix,
  MAX_RECEIVER_COUNT,
} from '../../src/sos/senderRules';
import {
  REPLY_PAYLOAD_SCHEMA,
  SOS_PAYLOAD_SCHEMA,
  SOS_SLOT_ID,
} from '../../src/sos/sosPayloads';
import {decodeJson, encodeJson} from '../../src/utils/json';

describe('getNextVersion', () => {
  test('starts from the time when the stored version was lost', () => {
    expect(getNextVersion(0, 5000000)).toBe(5000);
  });

  test('still rises when the clock went back', () => {
    expect(getNextVersion(9000, 5000000)).toBe(9001);
  });

  test('stays within 32 bits under a clock far in the future', () => {
    expect(getNextVersion(0, 2 ** 50)).toBeLessThan(2 ** 32 - 1e6);
  });
});

describe('isUrgentFix', () => {
  test.each([
    ['twice as accurate as a rough one', {accuracyM: 200}, 400, true],
    ['a little more accurate', {accuracyM: 300}, 400, false],
    ['better than one that was good enough', {accuracyM: 4}, 20, false],
    ['the first in minutes', {accuracyM: 20, measuredAtMs: 3e5}, 20, true],
  ])('for a fix that is %s', (title, fix, sentAccuracyM, expected) => {
    const sentFix = {accuracyM: sentAccuracyM, measuredAtMs: 0};

    expect(isUrgentFix({measuredAtMs: 1000, ...fix}, sentFix)).toBe(expected);
  });
});

describe('addReceiver', () => {
  const createReceiver = id => ({id, isOnWay: false, version: 0});
  const fullList = Array.from({length: MAX_RECEIVER_COUNT}, (_, index) =>
    createReceiver(index),
  );

  test('keeps an answer when an older receipt arrives late', () => {
    const receivers = [{id: 'a', isOnWay: true, version: 7}];

    expect(addReceiver(receivers, createReceiver('a'))).toBe(receivers);
  });

  test('ignores another receipt when the list is full', () => {
    expect(addReceiver(fullList, createReceiver('new'))).toBe(fullList);
  });

  test('makes room in a full list for someone on the way', () => {
    const responder = {id: 'new', isOnWay: true, version: 7};

    const receivers = addReceiver(fullList, responder);

    expect(receivers[0]).toBe(responder);
    expect(receivers).toHaveLength(MAX_RECEIVER_COUNT);
  });
});

describe('findAlertToEvict', () => {
  const createAlert = changes => ({
    isActive: true,
    isDismissed: false,
    isOnWay: false,
    ...changes,
  });

  test('takes an ended alert before an active one', () => {
    const ended = createAlert({isActive: false});

    expect(findAlertToEvict([ended, createAlert()])).toBe(ended);
  });

  test('takes the newest of equally important alerts', () => {
    const newest = createAlert();

    expect(findAlertToEvict([createAlert(), newest])).toBe(newest);
  });

  test('spares the person that the user is going to', () => {
    const other = createAlert();

    expect(findAlertToEvict([other, createAlert({isOnWay: true})])).toBe(other);
  });
});

test("a faulty receiver's version leaves room for updates", () => {
  expect(getVersionAbove(5, 2 ** 40)).toBeLessThan(2 ** 32 - 2 ** 20);
});

describe('payloads', () => {
  const VALID = {sosId: SOS_SLOT_ID, isActive: true, name: 'Rin', color: 1};

  test('decode arbitrary bytes to null', () => {
    fc.assert(
      fc.property(fc.uint8Array(), bytes => {
        expect(decodeJson(SOS_PAYLOAD_SCHEMA, bytes)).toBeNull();
        expect(decodeJson(REPLY_PAYLOAD_SCHEMA, bytes)).toBeNull();
      }),
      {seed: 1},
    );
  });

  test('keep an SOS whatever its details hold', () => {
    const detail = fc.jsonValue();
    fc.assert(
      fc.property(detail, detail, detail, (fix, ageMs, batteryLevel) => {
        const bytes = encodeJson({...VALID, fix, ageMs, batteryLevel});

        expect(decodeJson(SOS_PAYLOAD_SCHEMA, bytes)).toMatchObject(VALID);
      }),
      {seed: 1},
    );
  });

  test('drop a position that is not on Earth', () => {
    const fix = {lat: 91, lon: 0, accuracyM: 5, ageMs: 0};
    const bytes = encodeJson({...VALID, fix});

    expect(decodeJson(SOS_PAYLOAD_SCHEMA, bytes).fix).toBeNull();
  });
});
