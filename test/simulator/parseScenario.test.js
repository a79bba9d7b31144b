import {parseScenario} from '../../dev/simulator/parseScenario';

const PHONES = [
  {name: 'A', x: 0, y: 0},
  {name: 'B', x: 40, y: 0},
];
const TEXT_EVENT = {atMs: 10, phoneName: 'A', action: 'sendText', text: 'hi'};
const SCENARIO = {
  seed: 1,
  durationMs: 100,
  phones: PHONES,
  events: [TEXT_EVENT],
};

const changePhone = changes => ({
  phones: [PHONES[0], {...PHONES[1], ...changes}],
});
const changeEvent = changes => ({events: [{...TEXT_EVENT, ...changes}]});

test("fills in a phone's defaults", () => {
  expect(parseScenario(SCENARIO).phones[0]).toEqual({
    ...PHONES[0],
    channel: 5,
    passphrase: null,
    premium: false,
    clockOffsetMs: 0,
    onlineAtMs: 0,
  });
});

test.each([
  ['seed', {seed: 1.5}],
  ['durationMs', {durationMs: undefined}],
  ['durationMs', {durationMs: -1}],
  ['radio.rangeMeters', {radio: {rangeMeters: 50}}],
  ['radio.latencyMs', {radio: {latencyMs: [60, 30]}}],
  ['radio.connectFailureRate', {radio: {connectFailureRate: 2}}],
  ['phones', {phones: []}],
  ['phones[1].name', changePhone({name: 'A'})],
  ['phones[1].x', changePhone({x: '40'})],
  ['phones[1].channel', changePhone({channel: 100})],
  ['events[0].action', changeEvent({action: 'fly'})],
  ['events[0].atMs', changeEvent({atMs: 101})],
  ['events[0].text', changeEvent({text: undefined})],
  ['events[0].phoneName', changeEvent({phoneName: 'Z'})],
  ['events[0].recipientName', changeEvent({recipientName: 'Z'})],
  ['events[0].recipientName', changeEvent({recipientName: 'A'})],
])('names %s for %j', (fieldPath, changes) => {
  expect(() => parseScenario({...SCENARIO, ...changes})).toThrow(
    `${fieldPath}: `,
  );
});

test('refuses a scenario that is not an object', () => {
  expect(() => parseScenario(null)).toThrow('Invalid scenario');
});
