import { formRoutes } from './forms';
import { libraryRoutes } from './library';
import { messageRoutes } from './messages';
import { mileageRoutes } from './mileage';
import { moneyRoutes } from './money';
import { settingsRoutes } from './settings';
import { ticketRoutes } from './tickets';
import { timeRoutes } from './time';

// Each table maps a route's name to a function that loads its screen on first
// use. The stack starts at the first route.
export const signedInRoutes = {
  ...ticketRoutes,
  ...formRoutes,
  ...moneyRoutes,
  ...mileageRoutes,
  ...timeRoutes,
  ...libraryRoutes,
  ...messageRoutes,
  ...settingsRoutes,
};

export const signedOutRoutes = {
  SignIn: () => require('../../features/signIn/SignInScreen').SignInScreen,
};
