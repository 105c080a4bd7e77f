import { AppRegistry } from 'react-native';
import { name } from './app.json';
import './index.js';

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Absent in a private window of some browsers: the app then opens only online.
navigator.serviceWorker?.register('/service-worker.js');

// Asks the browser not to evict unsent work when it is short of space.
navigator.storage?.persist();
