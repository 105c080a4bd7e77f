import { useNavigation, useRoute } from '@react-navigation/native';

/** Whether this screen is only being got ready out of sight, and may never be opened. */
export const useIsPreloaded = () => {
  const { key } = useRoute();
  // A screen is given a new `navigation` as it opens, which asks this again.
  const { preloadedRoutes } = useNavigation().getState();
  return preloadedRoutes.some(route => route.key === key);
};
