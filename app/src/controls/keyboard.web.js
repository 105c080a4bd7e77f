// The browser shrinks the page for its keyboard itself, so plain views will do.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
