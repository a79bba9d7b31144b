import {createJitterBuffer, getInitialDelayMs} from './createJitterBuffer';

const MAX_PLAYOUT_COUNT = 3;
const MAX_LEARNED_DELAY_MS = 200;

/**
 * Plays one incoming transmission at a time. One that has ended plays to its
 * last word while the next is buffered behind it.
 */
export const createLivePlayer = (
  {services: {clock, player}, events, cues, getOptions},
  {onDrained},
) => {
  let playouts = [];
  let learnedDelayMs = 0;
  let releaseWakeLock = null;

  const findPlayout = transmission =>
    playouts.find(playout => playout.transmission === transmission);

  const replacePlayouts = (nextPlayouts, {shouldDrain}) => {
    const [previous] = playouts;
    const [next] = nextPlayouts;
    playouts = nextPlayouts;
    if (previous === next) {
      return;
    }
    if (previous) {
      previous.buffer.stopPlayout();
      player.stop({shouldDrain});
      releaseWakeLock();
    }
    if (next) {
      releaseWakeLock = clock.acquireWakeLock();
      events.emit('playoutStarting');
      player.start({isBoosted: getOptions().isBoosted});
      next.buffer.startPlayout();
    }
  };

  const handleDrained = lateMs => {
    const [{ending}, ...others] = playouts;
    learnedDelayMs = Math.min(
      MAX_LEARNED_DELAY_MS,
      (learnedDelayMs + lateMs) / 2,
    );
    replacePlayouts(others, {shouldDrain: true});
    if (ending.beep !== undefined) {
      cues.playRogerBeep(ending.beep);
    }
    onDrained();
  };

  const createPlayout = transmission => ({
    transmission,
    ending: null,
    buffer: createJitterBuffer({
      clock,
      delayMs: getInitialDelayMs(transmission.hops) + learnedDelayMs,
      playFrames: player.playFrames,
      onDrained: handleDrained,
    }),
  });

  /**
   * Follows `selected`, which may be null, and drops any other transmission
   * that is still running or that `isAudible` rejects.
   */
  const selectTransmission = (selected, isAudible) => {
    const kept = playouts.filter(
      ({transmission, ending}) =>
        isAudible(transmission) && (ending || transmission === selected),
    );
    if (selected && isAudible(selected) && !findPlayout(selected)) {
      kept.push(createPlayout(selected));
    }
    replacePlayouts(kept.slice(-MAX_PLAYOUT_COUNT), {shouldDrain: false});
  };

  events.on('audio', (transmission, audio) => {
    const playout = findPlayout(transmission);
    if (playout) {
      playout.buffer.addAudio(audio);
      events.emit('audioHeard', transmission, audio);
    }
  });
  events.on('transmissionEnded', (transmission, ending) => {
    const playout = findPlayout(transmission);
    if (playout) {
      playout.ending = ending;
      playout.buffer.markEnded();
    }
  });

  return {
    selectTransmission,
    getPlayingTransmission: () => playouts[0]?.transmission ?? null,
  };
};
