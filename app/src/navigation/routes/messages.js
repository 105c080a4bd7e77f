export const messageRoutes = {
  Messages: () =>
    require('../../features/messages/MessagesScreen').MessagesScreen,
  Thread: () => require('../../features/messages/ThreadScreen').ThreadScreen,
};
