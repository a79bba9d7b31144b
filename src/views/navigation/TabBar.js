import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {
  selectDirectUnreadCount,
  selectGroupUnreadCount,
} from '../../redux/conversationsSlice';
import {useBottomInset} from '../hooks/useBottomInset';
import {useKeyboardVisible} from '../hooks/useKeyboardVisible';
import TabBarItem from './TabBarItem';

const TABS = {
  Group: {icon: 'groups', labelKey: 'tabs.group'},
  Chats: {icon: 'chat-bubble', labelKey: 'tabs.chats'},
  Walkie: {icon: 'settings-voice', labelKey: 'tabs.walkie'},
  Settings: {icon: 'settings', labelKey: 'tabs.settings'},
};

const TabBar = ({state, navigation}) => {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardVisible();
  const unreadCounts = {
    Group: useSelector(selectGroupUnreadCount),
    Chats: useSelector(selectDirectUnreadCount),
  };

  const openTab = route => {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  };

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Bar role="tablist" $bottomInset={bottomInset}>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          icon={TABS[route.name].icon}
          label={t(TABS[route.name].labelKey)}
          unreadCount={unreadCounts[route.name]}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </Bar>
  );
};

const Bar = styled.View`
  flex-direction: row;
  padding-bottom: ${({$bottomInset}) => $bottomInset}px;
  border-top-width: 1px;
  border-color: ${({theme}) => theme.colors.divider};
  background-color: ${({theme}) => theme.colors.surface};
`;

export default TabBar;
