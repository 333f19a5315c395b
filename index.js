import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/platform/native';

const App = createApp(createNativeAdapters());

AppRegistry.registerComponent(appName, () => App);
