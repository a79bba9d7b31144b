import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {getSafetyNumber} from '../../redux/peerThunks';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import AppText from '../kit/AppText';
import DirectionView from '../kit/DirectionView';
import Icon from '../kit/Icon';
import Panel from '../kit/Panel';
import QrCodeView from '../kit/QrCodeView';
import PeerAvatar from './PeerAvatar';

const DIGIT_GROUP_PATTERN = /\d{5}/g;

/** The digits stay Western and left to right, so any two phones look alike. */
const SafetyNumberCard = ({peerId}) => {
  const dispatch = useDispatch();
  const isShortWindow = useIsShortWindow();
  const ownId = useSelector(state => state.profile.id);
  const {digits, qrText} = useMemo(
    () => dispatch(getSafetyNumber(peerId)),
    [dispatch, peerId],
  );
  const groups = digits.match(DIGIT_GROUP_PATTERN);
  const spokenDigits = groups.map(group => [...group].join(' ')).join(', ');
  return (
    <Panel isPadded>
      {!isShortWindow && (
        <AvatarRow>
          <PeerAvatar peerId={ownId} size={44} />
          <Icon name="lock" size={20} />
          <PeerAvatar peerId={peerId} size={44} />
        </AvatarRow>
      )}
      <QrCodeView value={qrText} size={168} />
      <DigitGrid accessible aria-label={spokenDigits} direction="ltr">
        {groups.map((group, index) => (
          <DigitGroup
            key={index}
            variant="label"
            size={21}
            maxScale={1.1}
            isCentered
            isTabular
          >
            {group}
          </DigitGroup>
        ))}
      </DigitGrid>
    </Panel>
  );
};

const AvatarRow = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding-top: 4px;
`;

const DigitGrid = styled(DirectionView)`
  align-self: center;
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: 4px;
  width: 100%;
  max-width: 280px;
  padding-bottom: 4px;
`;

const DigitGroup = styled(AppText)`
  width: 33%;
`;

export default SafetyNumberCard;
