import {shallowEqual, useSelector} from 'react-redux';

import {selectPeerLabel} from '../../redux/peersSlice';
import {selectListenerCount, selectWalkieStatus} from '../../redux/voiceSlice';

const selectLabel = (state, peerId) =>
  peerId ? selectPeerLabel(state, peerId) : null;

const selectWalkieView = state => {
  const {voice, settings, checks} = state;
  return {
    status: selectWalkieStatus(state),
    listenerCount: selectListenerCount(state),
    isPressed: voice.talkStatus !== 'idle',
    isToggle: settings.pttMode === 'toggle',
    isMicrophoneDenied:
      checks.permissions.microphone !== 'granted' ||
      voice.microphoneErrorCode === 'MICROPHONE_DENIED',
    targetName: selectLabel(state, voice.targetPeerId),
    blockerName: selectLabel(state, voice.blockerId),
    speakerName: selectLabel(state, voice.incoming?.speakerId),
    incoming: voice.incoming,
    talkStartedAt: voice.talkStartedAt,
    wasPreempted: voice.wasPreempted,
    isVoxListening: voice.isVoxListening,
    isUnheard: voice.isUnheard,
    isLatched: voice.isLatched,
    isVoxPress: voice.isVoxPress,
  };
};

/** Everything that the talk button and the text around it depend on. */
export const useWalkieView = () => useSelector(selectWalkieView, shallowEqual);
