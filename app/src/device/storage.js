import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Named key-value databases: SQLite on a phone, IndexedDB in a browser. */
export const storage = { open: createAsyncStorage };
