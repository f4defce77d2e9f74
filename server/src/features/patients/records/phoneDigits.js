import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** A number, or the start of one, as it is in both its local and its international form. */
export const phoneDigitsOf = (phone, country) => {
  const parsed = parsePhoneNumberFromString(phone.replace(/^00/, '+'), country);
  return (parsed?.nationalNumber ?? phone.replace(/\D/g, '')).replace(/^0+/, '');
};

/** A record's details as they are stored: a `phone` goes with the digits that it is found by. */
export const withPhoneDigits = (details, { country }) => ({
  ...details,
  ...(details.phone !== undefined && {
    phoneDigits: details.phone && phoneDigitsOf(details.phone, country),
  }),
});
