import {createI18n} from '../../src/locales/createI18n';
import {getConversationPreview} from '../../src/views/chat/getConversationPreview';

const {t} = createI18n();
const CONVERSATION = {
  lastMessage: {kind: 'text', body: 'Keep left', isOwn: false},
  draft: '',
  unreadCount: 0,
  waitingCount: 0,
};

test.each([
  ['typing over unread text', {unreadCount: 1}, {isTyping: true}, 'typing…'],
  ['unread text over a draft', {unreadCount: 1, draft: 'Hm'}, {}, 'Keep left'],
  [
    'waiting messages over a draft',
    {waitingCount: 2, draft: 'Hm'},
    {},
    '2 messages waiting',
  ],
  [
    'no waiting count for a person in range',
    {waitingCount: 1},
    {isReachable: true},
    'Keep left',
  ],
  [
    'a draft on one line',
    {draft: 'Left\nor right', lastMessage: null},
    {},
    'Draft: Left or right',
  ],
])('shows %s', (_, changes, presence, expectedText) => {
  const preview = getConversationPreview(
    t,
    {...CONVERSATION, ...changes},
    presence,
  );

  expect(preview.text).toBe(expectedText);
});

test('labels the ticks of an own message', () => {
  const lastMessage = {kind: 'photo', isOwn: true, status: 'read'};

  const preview = getConversationPreview(t, {...CONVERSATION, lastMessage}, {});

  expect(preview).toMatchObject({text: 'Photo', iconLabel: 'Read'});
});

test('marks waiting messages beside unread text', () => {
  const conversation = {...CONVERSATION, unreadCount: 1, waitingCount: 1};

  expect(getConversationPreview(t, conversation, {})).toMatchObject({
    text: 'Keep left',
    iconLabel: '1 message waiting',
  });
});
