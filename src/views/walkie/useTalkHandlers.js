import {goOnline} from '../../redux/connectionThunks';
import {
  retryMicrophone,
  startTalking,
  stopTalking,
  toggleTalking,
} from '../../redux/voiceThunks';
import {useRunThunk} from '../hooks/useRunThunk';

// A gloved thumb drifts; leaving the circle must not cut the sentence.
const PRESS_RETENTION_DP = 1000;

/** Returns the talk button's touch and accessibility props. */
export const useTalkHandlers = ({status, isToggle, isMicrophoneDenied}) => {
  const runThunk = useRunThunk();
  const createHandler = createThunk => () => runThunk(createThunk());

  if (status === 'offline') {
    return {onPress: createHandler(goOnline)};
  }
  if (status === 'noMicrophone' && isMicrophoneDenied) {
    return {onPress: createHandler(retryMicrophone)};
  }
  if (isToggle) {
    return {onPress: createHandler(toggleTalking)};
  }
  return {
    pressRetentionOffset: PRESS_RETENTION_DP,
    onPressIn: createHandler(startTalking),
    onPressOut: createHandler(stopTalking),
    // TalkBack and Switch Access cannot hold, so their activation toggles.
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: createHandler(toggleTalking),
  };
};
