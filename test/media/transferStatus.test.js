import {getTransferStatus} from '../../src/media/transferStatus';

const OWN = {
  isOwn: true,
  status: 'sent',
  receivedCount: 0,
  mediaPath: '/a',
  mediaError: null,
};
const RECEIVED = {...OWN, isOwn: false, status: 'delivered', mediaPath: null};

test.each([
  [
    'an own file that nobody has is pending',
    OWN,
    {isPending: true, canRetry: false},
  ],
  [
    'an own group file with one receiver is complete',
    {...OWN, receivedCount: 1},
    {isComplete: true},
  ],
  [
    'an own file that failed can be retried',
    {...OWN, status: 'failed'},
    {isPending: false, canRetry: true},
  ],
  [
    'a late receipt overrides a cancellation',
    {...OWN, status: 'delivered', mediaError: 'TRANSFER_CANCELLED'},
    {isComplete: true, errorCode: null},
  ],
  [
    'a file that nothing is fetching waits for a tap',
    RECEIVED,
    {errorCode: 'DOWNLOAD_PAUSED', canRetry: true},
  ],
  [
    'a file that its sender cancelled offers no retry',
    {...RECEIVED, mediaError: 'CANCELLED_BY_SENDER'},
    {canRetry: false},
  ],
])('%s', (_, message, expected) => {
  expect(getTransferStatus(message, undefined)).toMatchObject(expected);
});
