export const openTicket = (phone, ticket) =>
  phone.text(ticket.reference).first().tap();
