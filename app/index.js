import 'react-native-get-random-values';
// Metro loads a module at its first use, and Android reports notification
// events to an app that has drawn nothing.
import './src/native/notifications';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';
import { nativeServices } from './src/native';

function Almirah() {
  return createElement(App, { services: nativeServices });
}

AppRegistry.registerComponent(name, () => Almirah);
