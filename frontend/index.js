import { AppRegistry } from 'react-native';
import { name } from './app.json';
// First, so that whatever runs on a return to the app reads the clock in the present zone.
import './src/device/zoneChanges';
import { App } from './src/App';
// Android can start the app with no screen to hand it a notification event.
import './src/device/notifications';

AppRegistry.registerComponent(name, () => App);
