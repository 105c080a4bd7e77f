export const ticketRoutes = {
  Today: () => require('../../features/today/TodayScreen').TodayScreen,
};
