import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';
import App from '../../../App';
import {requestRoute} from '../../../src/redux/appSlice';
import {SisterAppsContext} from '../../../src/views/settings/useSisterApps';
import {createSceneNetwork} from './createSceneNetwork';

const LONG_PRESS_MS = 650;
const SETTLE_VIRTUAL_MS = 200;
const IDLE_PERIOD_MS = 120;
const MAX_SETTLE_MS = 1000;

const waitForFrame = () => new Promise(requestAnimationFrame);

/** Resolves when the DOM stops changing, or gives up on an endless animation. */
const waitForIdleDom = async () => {
  const startMs = performance.now();
  let lastChangeMs = startMs;
  const observer = new MutationObserver(() => {
    lastChangeMs = performance.now();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  do {
    await waitForFrame();
    await waitForFrame();
  } while (
    performance.now() - lastChangeMs < IDLE_PERIOD_MS &&
    performance.now() - startMs < MAX_SETTLE_MS
  );
  observer.disconnect();
};

/**
 * What a scene receives: the network's helpers, and input on the first phone.
 * The app mounts at the first input, so messages sent before it stay unread.
 */
export const createSceneDriver = (variant, crypto) => {
  const network = createSceneNetwork(variant, crypto);
  const root = createRoot(document.getElementById('root'));
  const getRuntime = () => network.phones[0].runtime;
  let shownRuntime = null;
  let mountCount = 0;
  let sisterApps = null;
  document.documentElement.dir = variant.direction;

  const mountApp = async () => {
    if (shownRuntime === getRuntime()) {
      return;
    }
    shownRuntime = getRuntime();
    mountCount += 1;
    const app = <App runtime={shownRuntime} />;
    flushSync(() =>
      root.render(
        <View key={mountCount} dir={variant.direction} style={styles.screen}>
          {sisterApps ? (
            <SisterAppsContext value={sisterApps}>{app}</SisterAppsContext>
          ) : (
            app
          )}
        </View>,
      ),
    );
    await waitForIdleDom();
  };

  const showApp = async () => {
    await mountApp();
    await waitForIdleDom();
  };

  const performStep = async step => {
    await mountApp();
    await step();
    await network.advanceTime(SETTLE_VIRTUAL_MS);
    await waitForIdleDom();
  };

  const performInput = (...args) =>
    performStep(() => window.performInput(...args));

  return {
    ...network,
    showApp,
    setSisterApps: apps => {
      sisterApps = apps;
    },
    t: (...args) => getRuntime().context.i18n.t(...args),
    openRoute: (name, params) =>
      performStep(() =>
        getRuntime().store.dispatch(requestRoute({name, params})),
      ),
    press: label => performInput('press', label),
    longPress: label => performInput('press', label, LONG_PRESS_MS),
    pressDown: label => performInput('pressDown', label),
    release: () => performInput('release'),
    typeText: (label, text) => performInput('typeText', label, text),
    scrollTo: label => performInput('scrollTo', label),
    close: () => root.unmount(),
  };
};

const styles = StyleSheet.create({screen: {flex: 1}});
