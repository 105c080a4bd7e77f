import { createStackNavigator } from '@react-navigation/stack';
import { SLIDE_MS } from '../theme';

const brief = { animation: 'timing', config: { duration: SLIDE_MS } };

export const Stack = createStackNavigator();

export const screenOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  transitionSpec: { open: brief, close: brief },
};
