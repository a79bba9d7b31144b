import {DAY_MS, MINUTE_MS} from '../../src/utils/time';
import {buildMessageRows} from '../../src/views/chat/messages/buildMessageRows';

const NOON_MS = new Date(2027, 0, 10, 12).getTime();

const createMessages = (...entries) =>
  entries.map(([senderId, offsetMs = 0], index) => ({
    id: `message-${index}`,
    senderId,
    createdAt: NOON_MS + offsetMs,
  }));

const getFlags = (rows, name) => rows.map(row => row[name]);

test('marks the first message of each day', () => {
  const rows = buildMessageRows(createMessages(['a'], ['a'], ['a', DAY_MS]));

  expect(getFlags(rows, 'isFirstOfDay')).toEqual([true, false, true]);
});

test('joins consecutive messages of one sender into a sequence', () => {
  const rows = buildMessageRows(createMessages(['a'], ['a'], ['b']));

  expect(getFlags(rows, 'isFirstInSequence')).toEqual([true, false, true]);
  expect(getFlags(rows, 'isLastInSequence')).toEqual([false, true, true]);
});

test('starts a new sequence after a pause of over five minutes', () => {
  const rows = buildMessageRows(createMessages(['a'], ['a', 6 * MINUTE_MS]));

  expect(rows[1].isFirstInSequence).toBe(true);
});

test('starts a new sequence at the unread marker', () => {
  const rows = buildMessageRows(createMessages(['a'], ['a']), 'message-1');

  expect(rows[1]).toMatchObject({isFirstUnread: true, isFirstInSequence: true});
});

test('marks a message whose status the next one repeats', () => {
  const statuses = ['read', 'read', 'delivered'];
  const messages = createMessages(['a'], ['a'], ['a']).map(
    (message, index) => ({...message, status: statuses[index]}),
  );

  expect(getFlags(buildMessageRows(messages), 'hasStatusOfNext')).toEqual([
    true,
    false,
    false,
  ]);
});
