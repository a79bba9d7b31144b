import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectReachablePeers} from '../../redux/peersSlice';
import {selectTalkTarget} from '../../redux/voiceThunks';
import Chip from '../kit/Chip';
import TargetChip from './TargetChip';

const MAX_CHIP_COUNT = 6;

// A target that is out of range, or was found by search, still has a chip.
const selectChipPeerIds = state => {
  const {targetPeerId} = state.voice;
  const peerIds = selectReachablePeers(state)
    .slice(0, MAX_CHIP_COUNT)
    .map(({id}) => id);
  return targetPeerId === null || peerIds.includes(targetPeerId)
    ? peerIds
    : [targetPeerId, ...peerIds];
};

const TargetChips = ({onSearch}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const targetPeerId = useSelector(state => state.voice.targetPeerId);
  const peerIds = useSelector(selectChipPeerIds, shallowEqual);

  return (
    <Strip horizontal showsHorizontalScrollIndicator={false}>
      <Row>
        <Chip
          icon="groups"
          label={t('walkie.all')}
          isSelected={targetPeerId === null}
          onPress={() => dispatch(selectTalkTarget(null))}
        />
        {peerIds.map(peerId => (
          <TargetChip
            key={peerId}
            peerId={peerId}
            isSelected={peerId === targetPeerId}
            onPress={() => dispatch(selectTalkTarget(peerId))}
          />
        ))}
        {peerIds.length > 0 && (
          <Chip
            icon="search"
            label={t('common.findPerson')}
            onPress={onSearch}
          />
        )}
      </Row>
    </Strip>
  );
};

const Strip = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
`;

const Row = styled.View`
  flex-direction: row;
  gap: 8px;
  padding: 12px 16px 4px;
`;

export default TargetChips;
