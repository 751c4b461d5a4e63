import {once} from 'node:events';
import {createServer} from 'node:net';
import {findLanAddress, readFreePort} from './network.mjs';

describe('findLanAddress', () => {
  test('prefers a home network to a container bridge', () => {
    const interfaces = {
      docker0: [{address: '172.17.0.1'}],
      wlan0: [{address: 'fe80::1'}, {address: '192.168.1.20'}],
    };

    expect(findLanAddress(interfaces)).toBe('192.168.1.20');
  });

  test('returns null with only a loopback address', () => {
    expect(findLanAddress({lo: [{address: '127.0.0.1'}]})).toBeNull();
  });
});

describe('readFreePort', () => {
  test('names the variable to set when the port is in use', async () => {
    const server = createServer().listen(0, '127.0.0.1').unref();
    await once(server, 'listening');

    await expect(
      readFreePort('TEST_PORT', server.address().port),
    ).rejects.toThrow(/is in use.*set TEST_PORT=\d+/);
    server.close();
  });

  test('rejects a value that is not a port', async () => {
    await expect(readFreePort('TEST_PORT', 'eighty')).rejects.toThrow(
      'TEST_PORT is "eighty"',
    );
  });
});
