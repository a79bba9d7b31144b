import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator, TransitionPresets} from '@react-navigation/stack';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from 'styled-components/native';

import {clearPendingRoute} from '../../redux/appSlice';
import channelScreens from '../channel/channelScreens';
import chatScreens from '../chat/chatScreens';
import checkScreens from '../checks/checkScreens';
import HomeScreen from '../home/HomeScreen';
import {MOTION_DURATION_MS, useReducedMotion} from '../hooks/useReducedMotion';
import mediaScreens from '../media/mediaScreens';
import peopleScreens from '../people/peopleScreens';
import settingsScreens from '../settings/settingsScreens';
import sosScreens from '../sos/sosScreens';
import walkieScreens from '../walkie/walkieScreens';

const Stack = createStackNavigator();

const SCREENS = {
  Home: HomeScreen,
  ...channelScreens,
  ...chatScreens,
  ...checkScreens,
  ...mediaScreens,
  ...peopleScreens,
  ...settingsScreens,
  ...sosScreens,
  ...walkieScreens,
};

const TIMING = {animation: 'timing', config: {duration: MOTION_DURATION_MS}};
const BASE_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
const STILL_OPTIONS = {...BASE_OPTIONS, animation: 'none'};
const ANIMATED_OPTIONS = {
  ...BASE_OPTIONS,
  ...TransitionPresets.FadeFromRightAndroid,
  transitionSpec: {open: TIMING, close: TIMING},
};

// A screen about one person is never reused for another.
const getScreenId = ({params}) => params?.peerId;

const createNavigationTheme = ({isDark, colors}) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...DefaultTheme.colors, background: colors.background},
});

const RootNavigator = () => {
  const dispatch = useDispatch();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const pendingRoute = useSelector(state => state.app.pendingRoute);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    if (isReady && pendingRoute) {
      dispatch(clearPendingRoute());
      navigation.navigate(pendingRoute.name, pendingRoute.params, {pop: true});
    }
  }, [isReady, pendingRoute, navigation, dispatch]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      direction={theme.direction}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={isMotionReduced ? STILL_OPTIONS : ANIMATED_OPTIONS}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getScreenId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
