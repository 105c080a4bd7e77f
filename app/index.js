import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { registerBackgroundHandlers } from './src/device/notifications';
import { store } from './src/store/appStore';

const FieldJob = () => <App store={store} />;

registerBackgroundHandlers();
AppRegistry.registerComponent(name, () => FieldJob);
