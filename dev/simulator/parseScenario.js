import * as v from 'valibot';

import {PASSPHRASE_SCHEMA} from '../../src/mesh/channel';
import {NAME_SCHEMA} from '../../src/utils/profile';
import {ACTIONS} from './actions';
import {
  COUNT_SCHEMA,
  NON_NEGATIVE_SCHEMA,
  NUMBER_SCHEMA,
  POSITIVE_SCHEMA,
} from './fieldSchemas';

const MAX_PHONE_COUNT = 999;

const RANGE_SCHEMA = v.pipe(
  v.strictTuple([NON_NEGATIVE_SCHEMA, NON_NEGATIVE_SCHEMA]),
  v.check(([min, max]) => min <= max, 'Expected [min, max] with min <= max'),
);

const RADIO_SCHEMA = v.partial(
  v.strictObject({
    rangeM: NON_NEGATIVE_SCHEMA,
    maxLinkCount: v.pipe(COUNT_SCHEMA, v.minValue(1)),
    bytesPerSecond: POSITIVE_SCHEMA,
    latencyMs: RANGE_SCHEMA,
    discoveryMs: RANGE_SCHEMA,
    connectMs: RANGE_SCHEMA,
    connectFailureRate: v.pipe(NON_NEGATIVE_SCHEMA, v.maxValue(1)),
    lossDetectionMs: NON_NEGATIVE_SCHEMA,
  }),
);

const PHONE_SCHEMA = v.strictObject({
  name: v.pipe(
    v.string(),
    v.check(name => v.is(NAME_SCHEMA, name), 'Expected 1-24 characters'),
  ),
  x: NUMBER_SCHEMA,
  y: NUMBER_SCHEMA,
  channel: v.optional(v.pipe(COUNT_SCHEMA, v.minValue(1), v.maxValue(99)), 5),
  passphrase: v.optional(v.nullable(PASSPHRASE_SCHEMA), null),
  premium: v.optional(v.boolean(), false),
  clockOffsetMs: v.optional(NUMBER_SCHEMA, 0),
  onlineAtMs: v.optional(NON_NEGATIVE_SCHEMA, 0),
});

const EVENT_SCHEMA = v.variant(
  'action',
  Object.entries(ACTIONS).map(([name, {fields}]) =>
    v.strictObject({
      atMs: NON_NEGATIVE_SCHEMA,
      action: v.literal(name),
      ...fields,
    }),
  ),
);

const SCENARIO_SCHEMA = v.strictObject({
  seed: v.optional(v.pipe(v.number(), v.safeInteger()), 1),
  durationMs: POSITIVE_SCHEMA,
  radio: v.optional(RADIO_SCHEMA, {}),
  phones: v.pipe(
    v.array(PHONE_SCHEMA),
    v.minLength(1),
    v.maxLength(MAX_PHONE_COUNT),
  ),
  events: v.optional(v.array(EVENT_SCHEMA), []),
});

export class ScenarioError extends Error {
  constructor(fieldPath, reason) {
    super(`Invalid scenario: ${fieldPath}: ${reason}`);
    this.name = 'ScenarioError';
  }
}

const formatPath = (path = []) =>
  path
    .map(({key}) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1) || 'scenario';

const describeIssue = ({type, expected, input, message}) => {
  if (type === 'strict_object' && expected === 'never') {
    return 'Unknown field';
  }
  return input === undefined ? 'Required field is missing' : message;
};

const checkUniqueNames = names =>
  names.forEach((name, index) => {
    if (names.indexOf(name) !== index) {
      throw new ScenarioError(`phones[${index}].name`, `"${name}" is repeated`);
    }
  });

const checkEvent = (event, fieldPath, {names, durationMs}) => {
  if (event.atMs > durationMs) {
    throw new ScenarioError(
      `${fieldPath}.atMs`,
      `Expected at most durationMs=${durationMs} but received ${event.atMs}`,
    );
  }
  Object.entries(event)
    .filter(([key, name]) => key.endsWith('Name') && typeof name === 'string')
    .forEach(([key, name]) => {
      if (!names.includes(name)) {
        throw new ScenarioError(`${fieldPath}.${key}`, `No phone is "${name}"`);
      }
      if (key !== 'phoneName' && name === event.phoneName) {
        throw new ScenarioError(`${fieldPath}.${key}`, 'Equals phoneName');
      }
    });
};

/**
 * Returns the scenario with its defaults filled in.
 * @throws {ScenarioError} Its message names the first invalid field.
 */
export const parseScenario = input => {
  const result = v.safeParse(SCENARIO_SCHEMA, input, {abortEarly: true});
  if (!result.success) {
    const [issue] = result.issues;
    throw new ScenarioError(formatPath(issue.path), describeIssue(issue));
  }
  const {phones, events, durationMs} = result.output;
  const names = phones.map(({name}) => name);
  checkUniqueNames(names);
  events.forEach((event, index) =>
    checkEvent(event, `events[${index}]`, {names, durationMs}),
  );
  return result.output;
};
