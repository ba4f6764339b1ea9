import ipaddr from 'ipaddr.js';

import type { Settings } from './settings';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

const PRIVATE_RANGES = ['private', 'loopback', 'linkLocal', 'carrierGradeNat', 'uniqueLocal'];

const isPrivate = (address?: Address): boolean => PRIVATE_RANGES.includes(address?.range() ?? '');

/** Some proxies add a port, and then put an IPv6 address in brackets. */
function addressIn(entry: string): Address | undefined {
  const text = entry.trim().replace(/^(?:\[(.*)\]|([\d.]+))(?::\d+)?$/, '$1$2');
  return ipaddr.isValid(text) ? ipaddr.process(text) : undefined;
}

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
const subscriberOf = (address: Address): Address =>
  address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`) : address;

/** The peer is a proxy, and so is each private address that follows it. */
function countProxies(nearestFirst: (Address | undefined)[]): number {
  const firstPublic = nearestFirst.findIndex((address, index) => index > 0 && !isPrivate(address));
  return firstPublic === -1 ? Math.max(1, nearestFirst.length - 1) : firstPublic;
}

const NO_ADDRESS =
  "A sign-in came with no public address in X-Forwarded-For, so it shares its proxy's rate limit with " +
  'every other member. Have each proxy append to that header, and check PROXY_HOPS.';
const MORE_PROXIES =
  'A sign-in came with more addresses in X-Forwarded-For than there are trusted proxies. If a further ' +
  'proxy of yours added one, all members share its rate limit: set PROXY_HOPS to the number of proxies.';

/**
 * Gives the function that says whose network a request is from. Each trusted proxy appends the address
 * that it saw; whatever stands before those is the caller's own claim. Each sign of a wrong setup is
 * reported once.
 */
export function networkReader({ proxyHops }: Pick<Settings, 'proxyHops'>, warn: (message: string) => void) {
  const warned = new Set<string>();
  function warnOnce(message: string): void {
    if (!warned.has(message)) warn(message);
    warned.add(message);
  }

  return (peer: string, forwardedFor: string | undefined): string => {
    const nearestFirst = [...(forwardedFor?.split(',') ?? []), peer].reverse().map(addressIn);
    const proxies = proxyHops === 'auto' ? countProxies(nearestFirst) : proxyHops;
    const caller = nearestFirst[proxies];

    if (nearestFirst.length > proxies + 1) warnOnce(MORE_PROXIES);
    else if (proxies > 0 && (!caller || isPrivate(caller))) warnOnce(NO_ADDRESS);
    const address = caller ?? nearestFirst[0];
    return address ? subscriberOf(address).toString() : peer;
  };
}
