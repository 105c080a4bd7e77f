import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Named key-value databases, each a SQLite file. */
export const storage = { open: createAsyncStorage };
