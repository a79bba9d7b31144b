import {MINUTE_MS, SECOND_MS} from '../utils/time';

const PROBE_TIMEOUTS_MS = [2 * SECOND_MS, 2 * SECOND_MS, 4 * SECOND_MS];
const MAX_UPSTREAM_WAIT_MS = 90 * SECOND_MS;
const MAX_FLOOD_DURATION_MS = MINUTE_MS;
const MIN_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

/**
 * Decides whom one download asks, and when. A round tries each source in turn
 * until one delivers. After a round that fails, it backs off until the delay
 * passes or the sources change; `onChange` then reports that it can start.
 */
export const createSourceSelector = ({
  clock,
  listSources,
  probeSource,
  onChange,
}) => {
  let status = 'ready';
  let roundKey = null;
  let untriedSources = [];
  let source = null;
  let sourceStartMs = 0;
  let lastProgressMs = 0;
  let timeoutCount = 0;
  let hasProgressed = false;
  let backoffMs = MIN_BACKOFF_MS;
  let cancelTimer = null;

  const setTimer = (delayMs, callback) => {
    cancelTimer?.();
    cancelTimer = clock.startTimer(delayMs, callback);
  };

  const setStatus = nextStatus => {
    status = nextStatus;
    onChange();
  };

  const startTimeout = () =>
    setTimer(PROBE_TIMEOUTS_MS[timeoutCount], handleTimeout);

  const tryNextSource = () => {
    source = untriedSources.shift();
    if (!source) {
      setTimer(backoffMs, () => setStatus('ready'));
      backoffMs = Math.min(MAX_BACKOFF_MS, backoffMs * 2);
      setStatus('backoff');
      return;
    }
    sourceStartMs = clock.getMonotonicMs();
    lastProgressMs = sourceStartMs;
    timeoutCount = 0;
    startTimeout();
    probeSource(source);
  };

  const startRound = () => {
    status = 'active';
    hasProgressed = false;
    untriedSources = listSources();
    roundKey = JSON.stringify(untriedSources);
    tryNextSource();
  };

  const handleTimeout = () => {
    timeoutCount += 1;
    if (timeoutCount < PROBE_TIMEOUTS_MS.length) {
      startTimeout();
      probeSource(source);
    } else if (hasProgressed && untriedSources.length === 0) {
      startRound();
    } else {
      tryNextSource();
    }
  };

  const recordProgress = () => {
    lastProgressMs = clock.getMonotonicMs();
    backoffMs = MIN_BACKOFF_MS;
    hasProgressed = true;
    timeoutCount = 0;
    if (status !== 'active') {
      cancelTimer?.();
      setStatus('ready');
    } else if (
      source.isFlooded &&
      lastProgressMs - sourceStartMs > MAX_FLOOD_DURATION_MS
    ) {
      startRound();
    } else {
      startTimeout();
    }
  };

  /** The source is waiting for its own source, or for live voice to end. */
  const recordKeepalive = () => {
    if (
      source?.isUpstream &&
      clock.getMonotonicMs() - lastProgressMs < MAX_UPSTREAM_WAIT_MS
    ) {
      timeoutCount = 0;
    }
  };

  const handleTopologyChange = () => {
    const sources = listSources();
    const isWorking =
      status === 'active' &&
      hasProgressed &&
      timeoutCount === 0 &&
      sources.some(({peerId}) => peerId === source.peerId);
    if (!isWorking && JSON.stringify(sources) !== roundKey) {
      cancelTimer?.();
      backoffMs = MIN_BACKOFF_MS;
      status = 'ready';
    }
  };

  return {
    startRound,
    recordProgress,
    recordKeepalive,
    handleTopologyChange,
    isActive: () => status === 'active',
    canStart: () => status === 'ready' && listSources().length > 0,
    stop: () => {
      cancelTimer?.();
      status = 'stopped';
    },
  };
};
