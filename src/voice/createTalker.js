import {createDeadlineTimer} from '../utils/createDeadlineTimer';
import {startInterval} from '../utils/time';
import {REQUEST_INTERVAL_MS} from './createFloor';
import {createOutcomeCheck} from './createOutcomeCheck';
import {createTransmitter} from './createTransmitter';
import {RELEASE_TAIL_MS} from './voiceLimits';

/**
 * The user's press: it waits, transmits, and ends after a release tail. The
 * caller decides when it may transmit.
 * @param onChange The press ended by itself, or needs a new decision.
 */
export const createTalker = (parts, {floor, onChange}) => {
  const {services, cues, events, logger, getOptions} = parts;
  const {clock} = services;
  let press = null;

  const reportFailure = errorCode => {
    cues.signalDenied();
    events.emit('talkFailed', errorCode);
  };

  const outcomeCheck = createOutcomeCheck(clock, reportFailure);

  const stopWaiting = () => {
    press.stopRequests?.();
    press.stopRequests = null;
  };

  const stopTransmitting = ending => {
    press.transmitter
      .finishTransmission(ending)
      .catch(logger.logErrorIn('voice'));
    press.transmitter = null;
    press.startedAt = null;
    press.isUnheard = false;
  };

  /** Ends the press at once. */
  const endPress = () => {
    if (!press) {
      return;
    }
    tailTimer.clearDeadline();
    stopWaiting();
    if (press.transmitter) {
      const {beep} = getOptions();
      if (press.startedAt !== null && !press.isUnheard) {
        cues.playRogerBeep(beep);
        outcomeCheck.startCheck(press);
      }
      stopTransmitting({beep});
    } else if (press.hasWaited) {
      floor.cancelRequest(press.claim);
    }
    press = null;
  };

  const endPressWithoutCheck = () => {
    endPress();
    outcomeCheck.stopCheck();
  };

  const failPress = errorCode => {
    endPressWithoutCheck();
    reportFailure(errorCode);
    onChange();
  };

  const tailTimer = createDeadlineTimer(clock, () => {
    if (press.isUnheard) {
      failPress('TALK_UNHEARD');
    } else {
      endPress();
      onChange();
    }
  });

  const beginPress = (recipientId, preRoll = []) => {
    if (press?.claim.recipientId === recipientId) {
      tailTimer.clearDeadline();
      return;
    }
    endPress();
    press = {
      claim: floor.createClaim(recipientId),
      preRoll,
      transmitter: null,
      startedAt: null,
      firstFrameAtMs: null,
      hasWaited: false,
      wasPreempted: false,
      isUnheard: false,
    };
  };

  /** Repeats the warning about lost words, which leaves the screen with the press. */
  const endWaitingPress = () => {
    const wasPreempted = press?.wasPreempted;
    endPress();
    if (wasPreempted) {
      events.emit('talkFailed', 'TALK_OVERRULED');
    }
  };

  const releasePress = () => {
    if (!press?.transmitter) {
      endWaitingPress();
    } else if (!tailTimer.isPending()) {
      tailTimer.setDeadline(clock.getMonotonicMs() + RELEASE_TAIL_MS);
    }
  };

  const startWaiting = () => {
    if (press.stopRequests) {
      return;
    }
    // VOX presses once the user has spoken, so its first words are lost here.
    press.wasPreempted ||= press.preRoll.length > 0;
    Object.assign(press, {hasWaited: true, preRoll: []});
    cues.signalWarning();
    floor.sendRequest(press.claim);
    press.stopRequests = startInterval(clock, REQUEST_INTERVAL_MS, () => {
      floor.sendRequest(press.claim);
      onChange();
    });
  };

  const updateReception = isReceived => {
    if (press.isUnheard === isReceived) {
      press.isUnheard = !isReceived;
      if (press.isUnheard) {
        cues.signalWarning();
      }
      onChange();
    }
  };

  const startTransmitting = () => {
    stopWaiting();
    outcomeCheck.stopCheck();
    const owner = press;
    // Callbacks arrive after encoding, when a later press may have begun.
    const guardCurrentPress = callback => argument => {
      if (press === owner && press.transmitter === transmitter) {
        callback(argument);
      }
    };
    const transmitter = createTransmitter(parts, {
      claim: press.claim,
      preRoll: press.preRoll,
      onFirstFrame: guardCurrentPress(() => {
        press.startedAt = clock.getWallClockMs();
        press.firstFrameAtMs = clock.getMonotonicMs();
        cues.signalStart(press);
        onChange();
      }),
      onReception: guardCurrentPress(updateReception),
      onLimit: guardCurrentPress(() => failPress('TALK_LIMIT')),
      onError: guardCurrentPress(failPress),
    });
    Object.assign(press, {transmitter, preRoll: [], wasPreempted: false});
  };

  /** Stops transmitting for another speaker. A held press then waits. */
  const yieldFloor = () => {
    stopTransmitting({isYielded: true});
    press.wasPreempted = true;
    cues.signalDenied();
    if (tailTimer.isPending()) {
      endWaitingPress();
    }
  };

  return {
    getPress: () => press,
    isReleased: tailTimer.isPending,
    checkEndedPress: outcomeCheck.checkClaim,
    endPressWithoutCheck,
    beginPress,
    releasePress,
    endPress,
    failPress,
    startWaiting,
    startTransmitting,
    yieldFloor,
  };
};
