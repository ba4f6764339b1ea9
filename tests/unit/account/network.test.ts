import { networkReader } from '@/server/network';

const NO_ADDRESS = /no public address in X-Forwarded-For/;
const MORE_PROXIES = /set PROXY_HOPS/;

test.each([
  ['192.0.2.1', undefined, 0, '192.0.2.1', null],
  ['127.0.0.1', undefined, 0, '127.0.0.1', null],
  ['::ffff:192.0.2.1', undefined, 0, '192.0.2.1', null],
  ['2001:db8:0:1:a:b:c:d', undefined, 0, '2001:db8:0:1::', null],
  ['2001:0DB8::1:0:0:0:5', undefined, 0, '2001:db8:0:1::', null],
  ['fe80::1%eth0', undefined, 0, 'fe80::', null],
  ['192.0.2.1', '198.51.100.1', 0, '192.0.2.1', MORE_PROXIES],

  ['127.0.0.1', '198.51.100.1', 'auto', '198.51.100.1', null],
  ['192.0.2.1', '198.51.100.1', 'auto', '198.51.100.1', null],
  ['127.0.0.1', '198.51.100.1:50123', 'auto', '198.51.100.1', null],
  ['127.0.0.1', '[2001:db8:0:1::7]:50123', 'auto', '2001:db8:0:1::', null],
  ['127.0.0.1', '[::ffff:198.51.100.1]:50123', 'auto', '198.51.100.1', null],
  ['127.0.0.1', '198.51.100.1, 10.0.0.7', 'auto', '198.51.100.1', null],
  ['::1', '198.51.100.1, 172.20.0.2:4000, fd00::2', 'auto', '198.51.100.1', null],
  ['127.0.0.1', '10.0.0.1, 198.51.100.1', 'auto', '198.51.100.1', MORE_PROXIES],
  ['127.0.0.1', '203.0.113.9, 198.51.100.1', 'auto', '198.51.100.1', MORE_PROXIES],
  ['127.0.0.1', undefined, 'auto', '127.0.0.1', NO_ADDRESS],
  ['127.0.0.1', '10.0.0.7', 'auto', '10.0.0.7', NO_ADDRESS],
  ['127.0.0.1', 'unknown', 'auto', '127.0.0.1', NO_ADDRESS],

  ['127.0.0.1', '203.0.113.9, 198.51.100.1', 2, '203.0.113.9', null],
  ['127.0.0.1', '203.0.113.9, 10.0.0.7', 1, '10.0.0.7', MORE_PROXIES],
  ['127.0.0.1', '198.51.100.1', 2, '127.0.0.1', NO_ADDRESS],
])(
  'peer %s forwarding %s behind %s proxies counts as %s',
  (peer, forwardedFor, proxyHops, network, warning) => {
    const warn = jest.fn();
    const read = networkReader({ proxyHops }, warn);
    expect([read(peer, forwardedFor), read(peer, forwardedFor)]).toEqual([network, network]);
    expect(warn.mock.calls).toEqual(warning ? [[expect.stringMatching(warning)]] : []);
  },
);
