import 'react-native-get-random-values';
import 'intl-pluralrules';

import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/createNativeServices';
import {createRuntime} from './src/runtime/createRuntime';

// The runtime belongs to the process, so the mesh outlives the activity.
const runtime = createRuntime(createNativeServices());

const AppRoot = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appName, () => AppRoot);
