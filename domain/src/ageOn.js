const yearOf = date => Number(date.slice(0, 4));
const monthAndDayOf = date => date.slice(5);

/** A person's age in whole years on a date. Both dates are plain, YYYY-MM-DD. */
export const ageOn = (date, dob) => {
  const hadBirthday = monthAndDayOf(date) >= monthAndDayOf(dob);
  return Math.max(yearOf(date) - yearOf(dob) - (hadBirthday ? 0 : 1), 0);
};
