const FRAME_BYTES = 227;
const FRAME_MS = 64;
const JITTER_BUFFER_MS = 384;

/** Playout starts one jitter buffer after the first arrival, and never shifts. */
const measurePlayout = (arrivals, frameCount) => {
  const latencyMs = arrivals[0].delayMs + JITTER_BUFFER_MS;
  const playedIndexes = arrivals
    .filter(({delayMs}) => delayMs <= latencyMs)
    .map(({index}) => index)
    .sort((first, second) => first - second);
  const gapsMs = [...playedIndexes.slice(1), frameCount].map(
    (nextIndex, position) =>
      (nextIndex - playedIndexes[position] - 1) * FRAME_MS,
  );
  return {
    playedFrameCount: playedIndexes.length,
    latencyP95Ms: Math.round(latencyMs),
    longestGapMs: Math.max(...gapsMs),
  };
};

/** Floods one frame every 64 ms, with no floor control. */
export const floodVoice = ({scheduler, phone, recipient, event}) => {
  const frameCount = Math.ceil(event.durationMs / FRAME_MS);
  const arrivalsByName = new Map();

  const recordArrival = (receiver, index) => {
    if (!recipient || receiver === recipient) {
      const delayMs = scheduler.getNowMs() - event.atMs - index * FRAME_MS;
      const arrivals = arrivalsByName.get(receiver.name) ?? [];
      arrivals.push({index, delayMs});
      arrivalsByName.set(receiver.name, arrivals);
    }
  };

  for (let index = 0; index < frameCount; index += 1) {
    scheduler.startTimer((index + 1) * FRAME_MS, () =>
      phone.floodPacket(FRAME_BYTES, receiver =>
        recordArrival(receiver, index),
      ),
    );
  }
  return () => ({
    startDelayMs: FRAME_MS,
    sentFrameCount: frameCount,
    receivers: Object.fromEntries(
      [...arrivalsByName].map(([name, arrivals]) => [
        name,
        measurePlayout(arrivals, frameCount),
      ]),
    ),
  });
};
