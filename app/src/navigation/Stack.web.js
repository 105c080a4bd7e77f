import {
  StackRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Pane } from '../controls';

/** The stack's own router, without the cards, gestures and transitions that a browser never shows. */
const Pages = options => {
  const { state, descriptors, describe, NavigationContent } =
    useNavigationBuilder(StackRouter, options);

  return (
    <NavigationContent>
      {[...state.routes, ...state.preloadedRoutes].map((route, index) => (
        <Pane
          key={route.key}
          hidden={index !== state.index}
          isNext={index > state.index}
        >
          {(descriptors[route.key] ?? describe(route, true)).render()}
        </Pane>
      ))}
    </NavigationContent>
  );
};

export const Stack = createNavigatorFactory(Pages)();

export const screenOptions = {};
