import {I18nextProvider} from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {RuntimeContext} from '../hooks/useRuntimeContext';
import CoverProvider from '../kit/CoverProvider';
import PreferencesProvider from './PreferencesProvider';

const AppProviders = ({runtime: {store, context}, children}) => (
  <RuntimeContext value={context}>
    <StoreProvider store={store}>
      <I18nextProvider i18n={context.i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferencesProvider>
            <CoverProvider>{children}</CoverProvider>
          </PreferencesProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </StoreProvider>
  </RuntimeContext>
);

export default AppProviders;
