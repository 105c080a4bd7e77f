import {
  StackRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';

/** The stack's own router, without the cards, gestures and transitions that a browser never shows. */
const Pages = options => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    options,
  );

  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <div key={key} className="box page" aria-hidden={index !== state.index}>
          {descriptors[key].render()}
        </div>
      ))}
    </NavigationContent>
  );
};

export const Stack = createNavigatorFactory(Pages)();

export const screenOptions = {};
