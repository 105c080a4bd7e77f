import 'react-native-get-random-values';

// Ids in time order sit together in the server's indexes, so a push writes fewer pages.
export { v7 as newId } from 'uuid';
