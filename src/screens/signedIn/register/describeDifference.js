export const describeDifference = (difference, t) =>
  t(difference < 0 ? 'register.short' : 'register.over', { count: Math.abs(difference) });
