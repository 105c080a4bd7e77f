import { createStackNavigator } from '@react-navigation/stack';

const brief = { animation: 'timing', config: { duration: 160 } };

export const Stack = createStackNavigator();

export const screenOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  transitionSpec: { open: brief, close: brief },
};
