import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/native';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL was unset when the app was bundled');
}
const platform = createNativePlatform(serverUrl);

registerRootComponent(() => <App platform={platform} />);
