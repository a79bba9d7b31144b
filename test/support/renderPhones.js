import '@shopify/flash-list/jestSetup';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import App from '../../App';
import {requestRoute} from '../../src/redux/appSlice';

const POLL_INTERVAL_MS = 100;
const MAX_STACK_FRAME_COUNT = 10;
const UI_TIMER_STEP_MS = 100;
// The scheduler flushes promises with `setImmediate`, so that stays real.
const REAL_TIMER_APIS = [
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'hrtime',
  'performance',
];
const WINDOW = {width: 360, height: 780, scale: 2, fontScale: 1};
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: WINDOW.width, height: WINDOW.height},
  insets: {top: 24, bottom: 16, left: 0, right: 0},
};
const CONTROL_ROLES = /^(button|tab|switch|radio|link|checkbox)$/;

/**
 * Renders the app of each phone, side by side in one tree. Every helper runs
 * inside `act`, and a phone that restarted is mounted again.
 * @returns `screens` holds, for each phone, Testing Library's queries and the
 *   user's actions. A control is found by its label or text, a string or RegExp.
 */
export const renderPhones = async ({network, phones = network.phones}) => {
  const runtimeKeys = new Map();
  const hasRestarted = () =>
    phones.some(phone => !runtimeKeys.has(phone.runtime));

  const createTree = () => (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      {phones.map(({runtime}, index) => {
        runtimeKeys.set(runtime, runtimeKeys.get(runtime) ?? runtimeKeys.size);
        return (
          <View key={index} testID={`phone-${index}`}>
            <App key={runtimeKeys.get(runtime)} runtime={runtime} />
          </View>
        );
      })}
    </SafeAreaProvider>
  );

  // Navigation, lists and animations run on Jest's timers, the app on its clock.
  const flushEffects = () =>
    act(() => {
      jest.advanceTimersByTime(UI_TIMER_STEP_MS);
      return network.advanceTime(0);
    });

  /** Runs anything that changes a phone, and resolves with its result. */
  const runInAct = async action => {
    const result = await act(async () => action());
    await flushEffects();
    if (hasRestarted()) {
      screen.rerender(createTree());
      await flushEffects();
    }
    await flushEffects();
    return result;
  };

  const advanceTime = durationMs =>
    runInAct(() => network.advanceTime(durationMs));

  /** Advances virtual time until `isDone` returns a truthy value. */
  const waitUntil = async (isDone, timeoutMs = 60000) => {
    for (let elapsedMs = 0; !(await isDone()); elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs >= timeoutMs) {
        throw new Error(`${isDone} still false after timeoutMs=${timeoutMs}`);
      }
      await advanceTime(POLL_INTERVAL_MS);
    }
  };

  const createScreen = (phone, index) => {
    const queries = within(screen.getByTestId(`phone-${index}`));
    // A sheet or dialog comes after the control that opened it.
    const getControl = name =>
      queries.getAllByRole(CONTROL_ROLES, {name}).at(-1);
    const fireOn = (element, eventName, ...args) => {
      fireEvent(element, eventName, ...args);
      return runInAct(() => {});
    };
    const dispatch = action => runInAct(() => phone.dispatch(action));

    return {
      ...queries,
      phone,
      getControl,
      dispatch,
      fireOn,
      pressControl: name => fireOn(getControl(name), 'press'),
      longPressControl: name => fireOn(getControl(name), 'longPress'),
      pressText: text => fireOn(queries.getByText(text), 'press'),
      typeText: (label, text) =>
        fireOn(queries.getByLabelText(label), 'changeText', text),
      openRoute: (name, params) => dispatch(requestRoute({name, params})),
      waitForText: (text, timeoutMs) =>
        waitUntil(() => queries.queryAllByText(text).length > 0, timeoutMs),
      restartPhone: () => runInAct(phone.restart),
    };
  };

  jest.useFakeTimers({doNotFake: REAL_TIMER_APIS});
  // React's development build captures a stack trace for every element.
  Error.stackTraceLimit = MAX_STACK_FRAME_COUNT;
  // Without motion, a transition ends within the step that started it.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  Dimensions.set({window: WINDOW, screen: WINDOW});
  render(createTree());
  await runInAct(() => {});

  return {screens: phones.map(createScreen), advanceTime, runInAct, waitUntil};
};
