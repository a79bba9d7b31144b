import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {getDirectConversationId} from '../../messaging/conversationIds';
import {selectPeerById, selectPeerLabel} from '../../redux/peersSlice';
import EmptyState from '../kit/EmptyState';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';
import DirectionFinder from './DirectionFinder';
import ShareLocationDialog from './ShareLocationDialog';
import {useLocationText} from './useLocationText';

/** Points to the last location that a person shared. */
const CompassScreen = ({route}) => {
  const {peerId} = route.params;
  const {t} = useTranslation();
  const {formatTimeSince} = useLocationText();
  const isFocused = useIsFocused();
  const [isSharing, setIsSharing] = useState(false);
  const name = useSelector(state => selectPeerLabel(state, peerId));
  const target = useSelector(
    state => selectPeerById(state, peerId)?.lastLocation,
  );

  return (
    <ScreenLayout
      title={t('location.compass.title', {name})}
      subtitle={
        target &&
        t('location.compass.sharedAge', {
          age: formatTimeSince(target.measuredAtMs),
        })
      }
      isScrollable={Boolean(target)}
      footer={
        <PillButton
          label={t('location.share.title')}
          icon="my-location"
          onPress={() => setIsSharing(true)}
        />
      }
    >
      {target ? (
        <Center>
          <DirectionFinder
            target={target}
            variant="screen"
            isVisible={isFocused}
          />
        </Center>
      ) : (
        <EmptyState
          icon="explore"
          title={t('location.compass.emptyTitle')}
          message={t('location.compass.emptyMessage', {name})}
        />
      )}
      <ShareLocationDialog
        conversationId={getDirectConversationId(peerId)}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </ScreenLayout>
  );
};

const Center = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 16px;
`;

export default CompassScreen;
