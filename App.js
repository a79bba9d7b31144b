import AppFrame from './src/views/root/AppFrame';
import AppProviders from './src/views/root/AppProviders';
import ErrorBoundary from './src/views/root/ErrorBoundary';
import RootLayers from './src/views/root/RootLayers';

/** @param props.runtime The result of `createRuntime`. */
const App = ({runtime}) => (
  <AppProviders runtime={runtime}>
    <AppFrame>
      <ErrorBoundary>
        <RootLayers />
      </ErrorBoundary>
    </AppFrame>
  </AppProviders>
);

export default App;
