import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import {pauseClip, playClip, seekClip} from '../../redux/voiceClipThunks';
import {useRunThunk} from '../hooks/useRunThunk';

/** The state and the controls of the voice file at `path`. */
export const useClip = path => {
  const runThunk = useRunThunk();
  const isOpen = useSelector(
    ({voice}) => Boolean(path) && voice.clipId === path,
  );
  const isPlaying = useSelector(({voice}) => isOpen && voice.isClipPlaying);
  const navigation = useNavigation();

  // Leaving the screen pauses; a row that scrolls out of its list does not.
  useFocusEffect(
    useCallback(
      () => () => {
        if (!navigation.isFocused()) {
          runThunk(pauseClip());
        }
      },
      [navigation, runThunk],
    ),
  );

  return {
    isOpen,
    isPlaying,
    togglePlayback: () => runThunk(isPlaying ? pauseClip() : playClip(path)),
    seekTo: progress => runThunk(seekClip(path, progress)),
  };
};
