import { ScrollView } from 'react-native';

/** A keyboard can scroll it, even when nothing in it takes the focus. */
export const Scroller = props => <ScrollView tabIndex={0} {...props} />;
