import { isIPv6 } from 'node:net';

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function subscriberOf(address: string): string {
  const bare = address.replace(/%.*|^::ffff:(?=\d+\.)/gi, '');
  if (!isIPv6(bare)) return bare;
  const [head = [], tail = []] = bare.split('::').map((side) => side.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/** Each trusted proxy appends the address that it saw; whatever stands before those is the caller's own claim. */
export function networkOf(peer: string, forwardedFor: string | undefined, proxyHops: number): string {
  const chain = [...(forwardedFor?.split(',') ?? []), peer];
  return subscriberOf((chain.at(-1 - proxyHops) ?? peer).trim());
}
