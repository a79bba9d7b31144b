import {getDirectConversationId} from '../../../src/messaging/conversationIds';
import {sendText as sendTextThunk} from '../../../src/redux/conversationThunks';
import {selectGroupConversationId} from '../../../src/redux/conversationsSlice';
import {updateSettings} from '../../../src/redux/settingsThunks';
import {TEXT_SCALES} from '../../../src/redux/settingsSlice';
import {START_WALL_CLOCK_MS} from '../../../test/fakes/createFakeClock';
import {createFakeNetwork} from '../../../test/support/createFakeNetwork';
import {createScheduler} from '../../../test/support/createScheduler';
import {canReach, OUT_OF_RANGE_M} from '../../../test/support/reachability';
import {nobleCrypto} from '../../preview/services/nobleCrypto';
import {SAMPLE_PHONES} from '../samplePhones';

const DELIVERY_MS = 2000;
const FAST_RADIO = {
  discoveryMs: [100, 200],
  connectMs: [100, 200],
  connectFailureRate: 0,
  lossDetectionMs: 500,
};

// Unlike setTimeout, a posted task is not delayed to 4 ms.
const flushMicrotasks = () => window.scheduler.postTask(() => {});

const findLocalId = async (phone, conversationId, {wireId}) => {
  const {messages} = await phone.runtime.context.messaging.readPage(
    conversationId,
    {},
  );
  return messages.find(message => message.wireId === wireId).id;
};

/** The phones of one scene, in virtual time. The first takes on `variant`. */
export const createSceneNetwork = (variant, crypto = nobleCrypto) => {
  const network = createFakeNetwork({
    scheduler: createScheduler(flushMicrotasks),
    crypto,
    radio: FAST_RADIO,
  });
  const {phones, waitUntil} = network;

  const setSystemLocale = ({fakes}) => {
    fakes.system.languageTags = [variant.languageTag];
    fakes.system.uses24HourClock = () => variant.uses24HourClock;
    fakes.system.isRightToLeft = variant.direction === 'rtl';
  };

  const applyVariant = addToNetwork => async options => {
    if (phones.length > 0) {
      return addToNetwork(options);
    }
    const onLaunch = launchingPhone => {
      setSystemLocale(launchingPhone);
      options?.onLaunch?.(launchingPhone);
    };
    const phone = await addToNetwork({
      ...SAMPLE_PHONES.rin,
      ...options,
      onLaunch,
    });
    if (
      variant.hasLargestText &&
      phone.getState().app.launchStatus === 'ready'
    ) {
      await phone.dispatch(updateSettings({textScale: TEXT_SCALES.at(-1)}));
    }
    return phone;
  };
  const addPhone = applyVariant(network.addPhone);

  /** Sets every wall clock to `offsetMs` from 9:41 on the sample day. */
  const setClocks = offsetMs =>
    phones.forEach(({fakes: {clock}}) =>
      clock.shiftWallClock(
        START_WALL_CLOCK_MS + offsetMs - clock.getWallClockMs(),
      ),
    );

  /** Adds the shown phone and those of `keys`; resolves once they are linked. */
  const addSamplePhones = async (
    keys,
    {passphrase, ...shownPhoneOptions} = {},
  ) => {
    const phonesByKey = {
      rin: await addPhone({passphrase, ...shownPhoneOptions}),
    };
    for (const key of keys) {
      phonesByKey[key] = await addPhone({...SAMPLE_PHONES[key], passphrase});
    }
    await waitUntil(() =>
      keys.every(
        key =>
          canReach(phonesByKey.rin, phonesByKey[key]) &&
          canReach(phonesByKey[key], phonesByKey.rin),
      ),
    );
    await network.advanceTime(1000);
    setClocks(0);
    return phonesByKey;
  };

  const moveOutOfRange = async phone => {
    phone.moveTo(OUT_OF_RANGE_M, OUT_OF_RANGE_M * phones.indexOf(phone));
    await waitUntil(() => !canReach(phones[0], phone));
    await network.advanceTime(1000);
  };

  /** Advances virtual time until `promise` settles, and returns its result. */
  const awaitResult = async promise => {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await waitUntil(() => isSettled);
    return promise;
  };

  /** Sends `text` to `recipient`, or to the group if null, dated `ageMs` ago. */
  const sendText = async (
    sender,
    recipient,
    text,
    {ageMs = 0, replyTo} = {},
  ) => {
    const conversationId = recipient
      ? getDirectConversationId(recipient.id)
      : selectGroupConversationId(sender.getState());
    const replyToId =
      replyTo && (await findLocalId(sender, conversationId, replyTo));
    setClocks(-ageMs);
    const message = await awaitResult(
      sender.dispatch(sendTextThunk({conversationId, text, replyToId})),
    );
    await network.advanceTime(DELIVERY_MS);
    setClocks(0);
    return message;
  };

  return {
    ...network,
    sendText,
    addNewPhone: applyVariant(network.addNewPhone),
    addPhone,
    addSamplePhones,
    setClocks,
    moveOutOfRange,
    awaitResult,
  };
};
