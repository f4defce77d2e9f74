/** Whether cash that is recorded late went through the drawer on a day that has since been counted and closed. */
export const isInClosedCount = ({ date, method, fromDrawer }, { openedOn, closedThrough }, today) =>
  method === 'cash' &&
  fromDrawer !== false &&
  date < today &&
  date >= openedOn &&
  date <= closedThrough;
