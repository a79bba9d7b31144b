import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import styled from 'styled-components/native';

import {selectTalkTarget, setWalkieOpen} from '../../redux/voiceThunks';
import {useIsCovered} from '../hooks/useIsCovered';
import SoundSheet from './SoundSheet';
import TalkHistorySheet from './TalkHistorySheet';
import TalkArea from './TalkArea';
import TargetChips from './TargetChips';
import TargetSheet from './TargetSheet';
import VoxSheet from './VoxSheet';
import WalkieControls from './WalkieControls';

const WalkieTab = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestedPeerId = useRoute().params?.targetPeerId;
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const [sheetName, setSheetName] = useState(null);
  // A sheet hides the talk button, which shows that the microphone is open.
  const isOpen = isFocused && !isCovered && sheetName === null;

  useEffect(() => {
    if (requestedPeerId !== undefined) {
      dispatch(selectTalkTarget(requestedPeerId));
      navigation.setParams({targetPeerId: undefined});
    }
  }, [dispatch, navigation, requestedPeerId]);

  useEffect(() => {
    if (isOpen) {
      dispatch(setWalkieOpen(true));
      return () => dispatch(setWalkieOpen(false));
    }
  }, [dispatch, isOpen]);

  // A hidden tab must neither draw level meters nor announce the floor.
  if (!isFocused) {
    return <Tab />;
  }

  const getSheetProps = name => ({
    isVisible: sheetName === name,
    onClose: () => setSheetName(null),
  });

  return (
    <Tab>
      <TalkArea
        header={<TargetChips onSearch={() => setSheetName('target')} />}
        footer={<WalkieControls onOpenSheet={setSheetName} />}
        onOpenHistory={() => setSheetName('history')}
      />
      <TargetSheet {...getSheetProps('target')} />
      <VoxSheet {...getSheetProps('vox')} />
      <TalkHistorySheet {...getSheetProps('history')} />
      <SoundSheet {...getSheetProps('sound')} />
    </Tab>
  );
};

const Tab = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.colors.background};
`;

export default WalkieTab;
