import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {requestRoute} from '../../redux/appSlice';
import {useAnnouncement} from '../hooks/useAnnouncement';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';
import {describeSpeaker} from './describeWalkie';
import LevelMeter from './LevelMeter';
import {usePerson} from './usePerson';

/** A press opens the Walkie tab, ready to answer the same audience. */
const SpeakerStrip = ({transmission}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {speakerId, recipientId} = transmission;
  const {label, color} = usePerson(speakerId);
  const isAudible = useSelector(state => state.voice.isIncomingAudible);
  const text = describeSpeaker(t, transmission, label);
  useAnnouncement(isAudible ? text : null);

  const openWalkie = () => {
    const params = {targetPeerId: recipientId === null ? null : speakerId};
    dispatch(requestRoute({name: 'Home', params: {screen: 'Walkie', params}}));
  };

  return (
    <Strip label={text} hitSlop={4} $color={color} onPress={openWalkie}>
      <Icon
        name={isAudible ? 'volume-up' : 'volume-off'}
        size={20}
        tone="onPrimary"
      />
      <Label
        variant="secondary"
        tone="onPrimary"
        maxScale={1.3}
        numberOfLines={1}
        isBold
      >
        {text}
      </Label>
      {isAudible && <LevelMeter barCount={10} height={20} tone="onPrimary" />}
      <Icon name="chevron-right" size={20} tone="onPrimary" />
    </Strip>
  );
};

const Strip = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: 40px;
  padding-start: 16px;
  padding-end: 12px;
  background-color: ${({theme, $color}) => theme.profileColors[$color]};
`;

const Label = styled(AppText)`
  flex: 1;
`;

export default SpeakerStrip;
