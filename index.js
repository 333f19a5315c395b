import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/platform/native';

const adapters = createNativeAdapters();

function Root() {
  return createElement(App, { adapters });
}

AppRegistry.registerComponent(appName, () => Root);
