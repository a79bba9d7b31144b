import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {searchMessages} from '../../../redux/conversationThunks';
import {useServices} from '../../hooks/useServices';

const TYPING_PAUSE_MS = 150;

/**
 * Searches once typing pauses. `result` is `{query, messages}` or
 * `{query, error}` of the last finished search, which may lag behind `query`.
 */
export const useMessageSearch = (query, conversationId) => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    setResult(previous => (query === '' || previous?.error ? null : previous));
    if (query === '') {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const finishSearch = outcome =>
      !signal.aborted && setResult({query, ...outcome});
    const cancelTimer = clock.startTimer(TYPING_PAUSE_MS, () =>
      dispatch(searchMessages({query, conversationId, signal})).then(
        messages => finishSearch({messages}),
        error => finishSearch({error}),
      ),
    );
    return () => {
      cancelTimer();
      controller.abort();
    };
  }, [attemptCount, clock, conversationId, dispatch, query]);

  return {result, retrySearch: () => setAttemptCount(attemptCount + 1)};
};
