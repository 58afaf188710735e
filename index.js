// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {nativeServices, registerHeadlessTask} from './src/services/native';
import {runBackgroundSync} from './src/session/backgroundSync';

function PhoneApp() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
registerHeadlessTask(() => runBackgroundSync(nativeServices));
