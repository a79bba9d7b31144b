import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import ChatsTab from '../chat/ChatsTab';
import GroupTab from '../chat/GroupTab';
import TabBar from '../navigation/TabBar';
import SettingsTab from '../settings/SettingsTab';
import WalkieTab from '../walkie/WalkieTab';
import HomeLayout from './HomeLayout';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const renderLayout = ({state, children}) => (
  <HomeLayout tabName={state.routes[state.index].name}>{children}</HomeLayout>
);

const HomeScreen = () => (
  <Tabs.Navigator
    layout={renderLayout}
    tabBar={renderTabBar}
    screenOptions={{headerShown: false}}
  >
    <Tabs.Screen name="Group" component={GroupTab} />
    <Tabs.Screen name="Chats" component={ChatsTab} />
    <Tabs.Screen name="Walkie" component={WalkieTab} />
    <Tabs.Screen name="Settings" component={SettingsTab} />
  </Tabs.Navigator>
);

export default HomeScreen;
