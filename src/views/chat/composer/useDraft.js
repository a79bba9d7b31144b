import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {saveDraft} from '../../../redux/conversationThunks';
import {selectConversation} from '../../../redux/conversationsSlice';
import {useRunThunk} from '../../hooks/useRunThunk';
import {useServices} from '../../hooks/useServices';

const SAVE_DELAY_MS = 600;

/**
 * Returns `[text, setText]` for a conversation's composer. The text is saved
 * after a pause in typing, and at once when the chat or the app is left.
 */
export const useDraft = conversationId => {
  const store = useStore();
  const runThunk = useRunThunk();
  const {clock} = useServices();
  const isForeground = useSelector(state => state.app.isForeground);
  const [text, setText] = useState(
    () => selectConversation(store.getState(), conversationId)?.draft ?? '',
  );
  const savedText = useRef(text);

  const saveText = useEffectEvent(() => {
    if (text !== savedText.current) {
      savedText.current = text;
      runThunk(saveDraft(conversationId, text));
    }
  });
  useEffect(
    () => clock.startTimer(SAVE_DELAY_MS, () => saveText()),
    [clock, text],
  );
  useEffect(() => () => saveText(), [isForeground]);

  return [text, setText];
};
