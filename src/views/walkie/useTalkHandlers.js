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

const FIX_THUNKS = {offline: goOnline, noMicrophone: retryMicrophone};

/** Returns the talk button's touch and accessibility props. */
export const useTalkHandlers = ({status, isToggle}) => {
  const runThunk = useRunThunk();
  const createHandler = createThunk => () => runThunk(createThunk());

  if (FIX_THUNKS[status]) {
    return {onPress: createHandler(FIX_THUNKS[status])};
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
