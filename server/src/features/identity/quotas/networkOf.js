import { isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';

/** What a limit counts as one address. An IPv6 subscriber has a whole /64, and their tablets move about in it. */
export const networkOf = address => {
  const parsed = isIPv6(address) && ipaddr.IPv6.parse(address.split('%')[0]);
  return parsed && !parsed.isIPv4MappedAddress() ? parsed.parts.slice(0, 4).join(':') : address;
};
