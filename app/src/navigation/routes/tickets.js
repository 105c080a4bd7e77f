export const ticketRoutes = {
  Today: () => require('../../features/today/TodayScreen').TodayScreen,
  Tickets: () => require('../../features/tickets/TicketsScreen').TicketsScreen,
  Ticket: () => require('../../features/tickets/TicketScreen').TicketScreen,
};
