import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {clearNotice} from '../../redux/appSlice';
import {useBottomInset} from '../hooks/useBottomInset';
import {useServices} from '../hooks/useServices';
import AppText from '../kit/AppText';
import {LAYER_NAMES} from '../kit/CoverProvider';
import FadeInView from '../kit/FadeInView';
import IconButton from '../kit/IconButton';

const BASE_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 50;
// Clears the tab bar and a composer above it.
const BOTTOM_OFFSET_DP = 136;

/** Shows `state.app.notice` for as long as it takes to read. */
const Snackbar = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {clock} = useServices();
  const {shadows} = useTheme();
  const bottomInset = useBottomInset();
  const notice = useSelector(state => state.app.notice);
  const text = notice && t(notice.key, notice.values);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(text);
      const durationMs =
        BASE_DURATION_MS + text.length * READING_MS_PER_CHARACTER;
      return clock.startTimer(durationMs, () => dispatch(clearNotice()));
    }
  }, [notice, text, clock, dispatch]);

  if (!notice) {
    return null;
  }
  return (
    <Anchor key={notice.id} pointerEvents="box-none" $bottomInset={bottomInset}>
      <Bar style={{boxShadow: shadows.floating}}>
        <Message variant="secondary" tone="background">
          {text}
        </Message>
        <IconButton
          icon="close"
          tone="background"
          label={t('common.close')}
          onPress={() => dispatch(clearNotice())}
        />
      </Bar>
    </Anchor>
  );
};

const Anchor = styled(FadeInView)`
  position: absolute;
  z-index: ${LAYER_NAMES.length};
  bottom: ${({$bottomInset}) => $bottomInset + BOTTOM_OFFSET_DP}px;
  width: 100%;
  align-items: center;
  padding: 0 16px;
`;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  width: 100%;
  max-width: 520px;
  padding-start: 16px;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colors.text};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 12px 0;
`;

export default Snackbar;
