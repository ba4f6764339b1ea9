import { BlockList, isIP, isIPv6 } from 'node:net';

import type { Settings } from './settings';

const PRIVATE = new BlockList();
for (const range of [
  '10.0.0.0/8',
  '127.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '169.254.0.0/16',
  '100.64.0.0/10',
  '::1/128',
  'fc00::/7',
  'fe80::/10',
]) {
  const [start = '', bits] = range.split('/');
  PRIVATE.addSubnet(start, Number(bits), isIPv6(start) ? 'ipv6' : 'ipv4');
}

const isPrivate = (address: string): boolean => PRIVATE.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');

/** Drops the port, brackets, zone and IPv4 prefix that proxies and sockets put around an address. */
const bareAddress = (entry: string): string =>
  entry
    .trim()
    .replace(/^\[(.*)\](:\d+)?$/, '$1')
    .replace(/^::ffff:(?=\d+\.)/i, '')
    .replace(/^([\d.]+):\d+$/, '$1')
    .replace(/%.*/, '');

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function subscriberOf(address: string): string {
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split('::').map((side) => side.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/** The peer is a proxy, and so is each private address that follows it. */
function countProxies(nearestFirst: string[]): number {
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
    const nearestFirst = [...(forwardedFor?.split(',') ?? []), peer].reverse().map(bareAddress);
    const proxies = proxyHops === 'auto' ? countProxies(nearestFirst) : proxyHops;
    const caller = nearestFirst[proxies] ?? '';

    if (nearestFirst.length > proxies + 1) warnOnce(MORE_PROXIES);
    else if (proxies > 0 && (!isIP(caller) || isPrivate(caller))) warnOnce(NO_ADDRESS);
    return subscriberOf(isIP(caller) ? caller : bareAddress(peer));
  };
}
