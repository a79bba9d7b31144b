import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createDeadlineTimer} from '../utils/createDeadlineTimer';
import {getHeadsetLinkUses} from './audioOutputs';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotAudioRoute} = NativeModules;

const OPEN_TIMEOUT_MS = 3000;
// Longer than OPEN_TIMEOUT_MS, so that speech which waited plays to its end.
const IDLE_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 2000;
// A close this soon after a request is the late effect of the previous release.
const MIN_HANG_UP_DELAY_MS = 1000;

/**
 * Keeps a Bluetooth headset's two-way voice link open while audio needs it.
 * Events: `statusChanged`, and `hungUp` when the headset closes the link during
 * a capture, which is all that its button does while the link is open.
 */
export const createHeadsetLink = ({clock}) => {
  const events = createNanoEvents();
  const activity = {isCapturing: false, isPlaying: false};
  let uses = getHeadsetLinkUses([]);
  let status = 'closed';
  let requestedAtMs = null;
  let hasTimedOut = false;

  const setTimerDelay = (timer, delayMs) =>
    timer.setDeadline(clock.getMonotonicMs() + delayMs);

  const setStatus = newStatus => {
    if (newStatus !== 'opening') {
      openTimer.clearDeadline();
    }
    if (newStatus !== status) {
      status = newStatus;
      events.emit('statusChanged');
    }
  };

  const isLinkNeeded = () =>
    (uses.isForInput && activity.isCapturing) ||
    (uses.isForOutput && (activity.isPlaying || idleTimer.isPending()));

  const updateRequest = () => {
    const isRequested = isLinkNeeded() && !retryTimer.isPending();
    if (isRequested === (requestedAtMs !== null)) {
      return;
    }
    requestedAtMs = isRequested ? clock.getMonotonicMs() : null;
    // If this fails, the phone's own microphone and loudspeaker still work.
    EarshotAudioRoute.setHeadsetLinkRequested(isRequested)
      .then(refreshState)
      .catch(reportUncaughtError);
    // A headset that timed out once does not delay later speech.
    if (isRequested && !hasTimedOut) {
      setTimerDelay(openTimer, OPEN_TIMEOUT_MS);
      setStatus('opening');
    } else {
      setStatus('closed');
    }
  };

  const idleTimer = createDeadlineTimer(clock, updateRequest);
  const retryTimer = createDeadlineTimer(clock, updateRequest);
  const openTimer = createDeadlineTimer(clock, () => {
    hasTimedOut = true;
    setStatus('closed');
  });

  const handleRemoteClose = () => {
    setStatus('closed');
    if (clock.getMonotonicMs() - requestedAtMs < MIN_HANG_UP_DELAY_MS) {
      return;
    }
    idleTimer.clearDeadline();
    if (isLinkNeeded()) {
      setTimerDelay(retryTimer, RETRY_DELAY_MS);
    }
    if (activity.isCapturing) {
      events.emit('hungUp');
    }
  };

  const refreshState = async () => {
    const {outputTypes, isHeadsetLinkOpen} = await EarshotAudioRoute.getState();
    uses = getHeadsetLinkUses(outputTypes);
    hasTimedOut &&= uses.isForInput && !isHeadsetLinkOpen;
    if (isHeadsetLinkOpen && requestedAtMs !== null) {
      setStatus('open');
    } else if (status === 'open') {
      handleRemoteClose();
    }
    updateRequest();
  };

  const setActivity = (name, isActive) => {
    if (activity[name] && !isActive && requestedAtMs !== null) {
      setTimerDelay(idleTimer, IDLE_TIMEOUT_MS);
    }
    activity[name] = isActive;
    updateRequest();
  };

  const refreshInBackground = () => refreshState().catch(reportUncaughtError);
  DeviceEventEmitter.addListener(
    'EarshotAudioRoute.stateChanged',
    refreshInBackground,
  );
  refreshInBackground();

  return {
    on: events.on.bind(events),
    /** Returns `closed`, `opening` or `open`. */
    getStatus: () => status,
    setCapturing: isCapturing => setActivity('isCapturing', isCapturing),
    setPlaying: isPlaying => setActivity('isPlaying', isPlaying),
  };
};
