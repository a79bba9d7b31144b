import assert from 'node:assert/strict';

import {convertDecibelsToLevel} from '../../src/voice/audioFormat';

const GROUP_TEXT = 'Trailhead at seven';
const DIRECT_TEXT = 'The key is under the blue stone';
const QUEUED_TEXT = 'Wait at the bridge';
const MIN_FRAME_COUNT = 100;
const AUDIBLE_LEVEL = convertDecibelsToLevel(-35);

// The functions that take a `phone` run in the page.

const recordRadioInput = phone => {
  phone.radioInput = [];
  phone.fakes.nearby.on('payloadReceived', ({bytes}) =>
    phone.radioInput.push(bytes),
  );
};

const readAllStoredText = phone => {
  const {keyValueStore, files} = phone.fakes;
  const decoder = new TextDecoder();
  return [
    JSON.stringify(phone.getState()),
    ...keyValueStore.entries.values(),
    ...[...files.contents.values(), ...phone.radioInput].map(bytes =>
      decoder.decode(bytes),
    ),
  ].join('\n');
};

// On a busy computer the microphone opens late, and the first frames are silent.
const hasPlayedSpeech = ([phone, {minFrameCount, minLevel}]) => {
  const {decodedFrameCount, peakLevel} = phone.fakes.player.stats;
  return decodedFrameCount >= minFrameCount && peakLevel >= minLevel;
};

const openChatWith = async (phone, name) => {
  await phone.pressControl(/\d nearby/);
  await phone.pressControl(new RegExp(name));
};

const checkVoiceReachesC = async ({a, c}) => {
  await c.readPhone(phone =>
    Object.assign(phone.fakes.player.stats, {
      decodedFrameCount: 0,
      peakLevel: 0,
    }),
  );
  await a.pressControl(/Walkie/);
  await c.pressControl(/Walkie/);
  await a.holdControl(/Hold to talk/, async () => {
    await c.waitForText('Aiko is talking');
    await c.waitForPhone(hasPlayedSpeech, {
      minFrameCount: MIN_FRAME_COUNT,
      minLevel: AUDIBLE_LEVEL,
    });
  });
  await c.waitForText('Channel is free');
};

const readUsesSample = page =>
  page.evaluate(() => window.preview.hardware.usesSample);

/** One story, in order: a check starts where the one before it ended. */
export const CHECKS = {
  'A reaches C only through B': async ({a, b, c}) => {
    await Promise.all([a, b, c].map(phone => phone.waitForLaunch()));
    await a.waitForText('2 nearby');
    await c.waitForText('2 nearby');
    const route = await a.readPhone(
      (phone, peerId) => phone.runtime.context.mesh.getRoute(peerId),
      await c.readPhone(phone => phone.id),
    );
    assert.equal(route.hops, 1);
  },

  "A's group text is received by 2": async ({a, c}) => {
    await a.sendText(GROUP_TEXT);
    await c.waitForText(GROUP_TEXT);
    await a.waitForText('Received by 2');
  },

  "A's direct text is delivered to C": async ({a, b, c}) => {
    await b.readPhone(recordRadioInput);
    await openChatWith(a, 'Carla');
    await a.sendText(DIRECT_TEXT);
    await a.waitForText(/^Delivered$/);
    await c.pressControl(/Chats/);
    await c.waitForText(DIRECT_TEXT);
  },

  'B relayed it and holds only ciphertext': async ({b}) => {
    const packets = await b.readPhone(phone => phone.relayedPackets);
    const heldText = await b.readPhone(readAllStoredText);
    assert.ok(packets.some(({typeName}) => typeName === 'MSG'));
    assert.ok(
      heldText.includes(GROUP_TEXT),
      'The search finds what B can read',
    );
    assert.ok(!heldText.includes(DIRECT_TEXT), 'B holds the direct text');
  },

  'a text waits while C is out of range': async ({a, c}) => {
    await c.toggleRange();
    await a.waitForText(/Messages wait until/);
    await a.sendText(QUEUED_TEXT);
    await a.waitForText(/^Queued$/);
    await c.toggleRange();
    await c.waitForText(QUEUED_TEXT);
  },

  "A's photo arrives at C at 1280 px": async ({page, a, c}) => {
    await a.pressControl(/^Camera$/);
    await c.pressControl(/Aiko/);
    await page.waitForFunction(() =>
      [...window.frames.C.document.images].some(
        image => image.naturalWidth === 1280,
      ),
    );
  },

  "speech at A's microphone is decoded and played at C": async phones => {
    const {page, a, c} = phones;
    await a.pressControl(/^Back$/);
    await a.pressControl(/^Back$/);
    await c.pressControl(/^Back$/);
    await checkVoiceReachesC(phones);
    assert.equal(await readUsesSample(page), false);
  },

  'without a microphone, the sample is played at C': async phones => {
    const {page} = phones;
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('No device', 'NotFoundError'));
    });
    await checkVoiceReachesC(phones);
    assert.equal(await readUsesSample(page), true);
  },

  "A's SOS alarms C with the distance": async ({a, c}) => {
    await a.pressControl(/^SOS$/);
    await c.waitForText('Aiko needs help');
    await c.waitForText(/^80 m$/);
    await c.pressControl("I'm on my way");
    await a.waitForText('Carla is on the way');
    await c.pressControl(/^Close$/);
  },

  'messages and the SOS survive a reload': async ({page, a, c}) => {
    await page.reload();
    await Promise.all([a, c].map(phone => phone.waitForLaunch()));
    await a.waitForText('2 nearby');
    await a.waitForText('Your SOS is active');
    await c.pressControl(/Chats/);
    await c.pressControl(/Photo/);
    await c.waitForText(DIRECT_TEXT);
  },

  'the page threw no error': ({pageErrors}) => assert.deepEqual(pageErrors, []),
};
