import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {useIsShortWindow} from '../hooks/useIsShortWindow';
import AppText from '../kit/AppText';
import Badge from '../kit/Badge';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';

const TabBarItem = ({icon, label, unreadCount, isSelected, onPress}) => {
  const {t} = useTranslation();
  const isInline = useIsShortWindow();
  const tone = isSelected ? 'accent' : 'secondaryText';
  return (
    <Tab
      role="tab"
      label={label}
      aria-selected={isSelected}
      aria-valuetext={
        unreadCount ? t('tabs.unread', {count: unreadCount}) : undefined
      }
      $isInline={isInline}
      onPress={onPress}
    >
      <Indicator $isSelected={isSelected}>
        <Icon name={icon} size={22} tone={tone} />
        <CornerBadge count={unreadCount} />
      </Indicator>
      <AppText
        variant="caption"
        tone={tone}
        maxScale={1.15}
        numberOfLines={1}
        adjustsFontSizeToFit
        isBold
      >
        {label}
      </AppText>
    </Tab>
  );
};

const Tab = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  flex-direction: ${({$isInline}) => ($isInline ? 'row' : 'column')};
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 9px 2px;
`;

const Indicator = styled.View`
  width: 58px;
  height: 30px;
  border-radius: 15px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme: {colors}, $isSelected}) =>
    $isSelected ? colors.accentContainer : colors.surface};
`;

const CornerBadge = styled(Badge)`
  position: absolute;
  top: -4px;
  start: 32px;
`;

export default TabBarItem;
