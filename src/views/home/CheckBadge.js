import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectFailedCheckCount} from '../../redux/checksSlice';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';

/** Shows while any row of the connection check fails, and opens that check. */
const CheckBadge = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const failedCount = useSelector(selectFailedCheckCount);
  if (failedCount === 0) {
    return null;
  }
  return (
    <Target
      label={t('checks.failedTitle', {count: failedCount})}
      hitSlop={4}
      onPress={() => navigation.navigate('ConnectionCheck')}
    >
      <Disc>
        <Icon name="priority-high" size={16} tone="onPrimary" />
      </Disc>
    </Target>
  );
};

const Target = styled(Touchable)`
  padding: 6px;
  border-radius: 20px;
`;

const Disc = styled.View`
  width: 28px;
  height: 28px;
  border-radius: 14px;
  align-items: center;
  justify-content: center;
  border-width: 2px;
  border-color: ${({theme}) => theme.colors.onHeader};
  background-color: ${({theme}) => theme.colors.dangerFill};
`;

export default CheckBadge;
