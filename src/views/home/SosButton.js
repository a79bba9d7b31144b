import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';

import {startSosCountdown} from '../../redux/sosThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import Touchable from '../kit/Touchable';

const SosButton = ({isCompact}) => {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const runThunk = useRunThunk();
  return (
    <Ring
      label={t('common.sos')}
      accessibilityHint={t('home.sosHint')}
      $size={isCompact ? 50 : 78}
      onPress={() => runThunk(startSosCountdown())}
    >
      <Disc $tone={isDark ? 'dangerFill' : 'onHeader'}>
        <AppText
          variant="display"
          size={isCompact ? 14 : 21}
          tone={isDark ? 'onHeader' : 'dangerFill'}
        >
          {t('common.sos')}
        </AppText>
      </Disc>
    </Ring>
  );
};

const Ring = styled(Touchable)`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  padding: ${({$size}) => Math.floor($size / 18)}px;
  border-radius: 40px;
  background-color: ${({theme}) => theme.colors.onPrimaryMuted};
`;

const Disc = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: 40px;
  background-color: ${({theme, $tone}) => theme.colors[$tone]};
`;

export default SosButton;
