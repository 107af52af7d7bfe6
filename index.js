import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { NativeApp } from './App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => NativeApp);
