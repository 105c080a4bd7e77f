import { useNavigation } from '@react-navigation/native';

/** Gives `linkTo(name, params)`: the props of a control that draws a screen as the finger lands, and opens it as it lifts. */
export const useLinks = () => {
  const navigation = useNavigation();

  return (name, params) => ({
    onPressIn: () => navigation.preload(name, params),
    onPress: () => navigation.navigate(name, params),
  });
};
