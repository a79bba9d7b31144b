import {createDeadlineTimer} from '../utils/createDeadlineTimer';

// From the first frame; by then any answer has come back across the mesh.
const OUTCOME_DELAY_MS = 3000;

/**
 * Follows a press that ended before the mesh could answer it, so that a single
 * word is not lost unnoticed.
 * @param onLoss Called with `TALK_UNHEARD` or `TALK_OVERRULED`.
 */
export const createOutcomeCheck = (clock, onLoss) => {
  let endedPress = null;

  const stopCheck = () => {
    endedPress = null;
    timer.clearDeadline();
  };

  const timer = createDeadlineTimer(clock, () => {
    const hasArrived = endedPress.transmitter.hasArrived();
    stopCheck();
    if (!hasArrived) {
      onLoss('TALK_UNHEARD');
    }
  });

  const startCheck = ({claim, transmitter, firstFrameAtMs}) => {
    const deadlineMs = firstFrameAtMs + OUTCOME_DELAY_MS;
    if (clock.getMonotonicMs() < deadlineMs) {
      endedPress = {claim, transmitter};
      timer.setDeadline(deadlineMs);
    }
  };

  /** `isPreempted(claim)` tells whether the ended press had lost the floor. */
  const checkClaim = isPreempted => {
    if (endedPress && isPreempted(endedPress.claim)) {
      stopCheck();
      onLoss('TALK_OVERRULED');
    }
  };

  return {startCheck, stopCheck, checkClaim};
};
