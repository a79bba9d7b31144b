import {encodeUtf8} from '../../../src/utils/bytes';
import {createSeededRandom} from '../../../test/fakes/createSeededRandom';
import {createFakeRadio} from '../../../test/fakes/radio/createFakeRadio';
import {createSimulationScheduler} from '../createSimulatedNetwork';
import {parseScenario} from '../parseScenario';
import {playEvents} from '../playEvents';
import {createFloodingPhone} from './createFloodingPhone';
import {floodMessage} from './floodMessage';
import {floodVoice} from './floodVoice';

const SOS_BYTES = 40;

const BASELINE_ACTIONS = {
  sendText: action =>
    floodMessage(action, encodeUtf8(action.event.text).length),
  sendFile: action => floodMessage(action, action.event.sizeBytes),
  sendSos: action => floodMessage(action, SOS_BYTES),
  transmitVoice: floodVoice,
  movePhone: ({phone, event}) => phone.fakes.nearby.moveTo(event.x, event.y),
  goOffline: ({phone}) => phone.goOffline(),
  goOnline: ({phone}) => phone.goOnline(),
  restartPhone: ({phone}) => phone.restart(),
  blockPeer: ({phone, event}) => {
    phone.blockedNames.add(event.peerName);
  },
  // Muting changes nothing on the radio.
  mutePeer: () => {},
  recordNetworkState: ({radio, phones}) => {
    const peers = phones.map(phone => [phone.name, phone.getHopsByName()]);
    const entry = {...radio.getTotals(), peers: Object.fromEntries(peers)};
    return () => entry;
  },
};

/** Like `runScenario`, with the flooding baseline in place of the app. */
export const runBaseline = async input => {
  const scenario = parseScenario(input);
  const scheduler = createSimulationScheduler();
  const random = createSeededRandom(scenario.seed);
  const radio = createFakeRadio({scheduler, random, options: scenario.radio});
  const packets = [];
  const phones = scenario.phones.map(options => {
    const phone = createFloodingPhone({options, radio, scheduler, packets});
    scheduler.startTimer(options.onlineAtMs, phone.goOnline);
    return phone;
  });
  const getPhone = name => phones.find(phone => phone.name === name);

  const result = await playEvents({
    scenario,
    scheduler,
    startEvent: event =>
      BASELINE_ACTIONS[event.action]({
        scheduler,
        radio,
        phones,
        event,
        phone: getPhone(event.phoneName),
        recipient: getPhone(event.recipientName),
      }),
  });
  return {result, phones};
};
