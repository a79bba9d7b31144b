import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {goOffline, goOnline} from '../../redux/connectionThunks';
import {selectReachableCount} from '../../redux/peersSlice';
import {useFormat} from '../hooks/useFormat';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import SwitchTrack from '../kit/SwitchTrack';
import Touchable from '../kit/Touchable';

const ROW_HEIGHT_DP = 48;

/** Reports whether the row wrapped at this width, text size and language. */
const useRowOverflow = () => {
  const {i18n} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  const layoutKey = [width, fontScale, textScale, i18n.language].join();
  const [overflowedKey, setOverflowedKey] = useState(null);

  const handleLayout = ({nativeEvent}) => {
    if (nativeEvent.layout.height > 1.5 * ROW_HEIGHT_DP) {
      setOverflowedKey(layoutKey);
    }
  };
  return {hasOverflowed: overflowedKey === layoutKey, handleLayout};
};

/** The online switch and the number of people in range. */
const StatusControls = ({isCompact}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const {formatNumber} = useFormat();
  const {hasOverflowed, handleLayout} = useRowOverflow();
  const status = useSelector(state => state.connection.status);
  const peerCount = useSelector(selectReachableCount);
  const isOn = status !== 'offline';
  const peerLabel = t('common.nearbyCount', {count: peerCount});

  return (
    <Row $canWrap={!isCompact && !hasOverflowed} onLayout={handleLayout}>
      <SwitchPill
        role="switch"
        label={t('home.online')}
        aria-checked={isOn}
        aria-busy={status === 'starting'}
        hitSlop={6}
        onPress={() => runThunk(isOn ? goOffline() : goOnline())}
      >
        <SwitchTrack isOn={isOn} variant="header" />
        {!isCompact && <SwitchLabel>{t(`home.${status}`)}</SwitchLabel>}
      </SwitchPill>
      <Pill
        label={peerLabel}
        hitSlop={6}
        onPress={() => navigation.navigate('Nearby')}
      >
        <Icon name="people" size={18} tone="onHeader" />
        <Label>
          {isCompact || hasOverflowed ? formatNumber(peerCount) : peerLabel}
        </Label>
      </Pill>
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  flex-wrap: ${({$canWrap}) => ($canWrap ? 'wrap' : 'nowrap')};
  column-gap: 8px;
  margin-start: 4px;
`;

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  height: 36px;
  margin: 6px 0;
  padding: 0 11px;
  border-radius: 18px;
  background-color: ${({theme}) => theme.colors.headerControl};
`;

const SwitchPill = styled(Pill)`
  flex-shrink: 1;
  padding: 0 5px;
`;

const Label = styled(AppText).attrs({
  variant: 'secondary',
  tone: 'onHeader',
  maxScale: 1.15,
  numberOfLines: 1,
  isBold: true,
})`
  flex-shrink: 1;
`;

const SwitchLabel = styled(Label)`
  margin-end: 7px;
`;

export default StatusControls;
