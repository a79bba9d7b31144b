import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectIsPremium} from '../../redux/settingsSlice';
import Icon from './Icon';

/** Marks a Premium control. It draws nothing for a Premium user. */
const PremiumMarker = ({style}) => {
  const {t} = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  if (isPremium) {
    return null;
  }
  return (
    <Disc role="img" aria-label={t('common.premium')} style={style}>
      <Icon name="workspace-premium" size={14} tone="accent" />
    </Disc>
  );
};

const Disc = styled.View`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme}) => theme.colors.accentContainer};
`;

export default PremiumMarker;
