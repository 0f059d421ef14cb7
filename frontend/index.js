import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
// Android can start the app with no screen to hand it a notification event.
import './src/device/notifications';

AppRegistry.registerComponent(name, () => App);
