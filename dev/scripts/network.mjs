import {networkInterfaces} from 'node:os';
import getPort from 'get-port';
import {SetupError} from '../backend/SetupError.mjs';

/** Most likely first: container and VM bridges usually take 172.16.0.0/12. */
const PRIVATE_ADDRESS_PATTERNS = [
  /^192\.168\./,
  /^10\./,
  /^172\.(1[6-9]|2\d|3[01])\./,
];

/** Returns this computer's private IPv4 address, or null when it has none. */
export function findLanAddress(interfaces = networkInterfaces()) {
  const addresses = Object.values(interfaces)
    .flat()
    .map(({address}) => address);
  const rankedAddresses = PRIVATE_ADDRESS_PATTERNS.flatMap(pattern =>
    addresses.filter(address => pattern.test(address)),
  );
  return rankedAddresses[0] ?? null;
}

/** Returns the port in environment variable `variableName`, which must be free. */
export async function readFreePort(variableName, defaultPort) {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new SetupError(
      `${variableName} is "${value}", expected a port from 1024 to 65535.`,
    );
  }
  const freePort = await getPort({port});
  if (freePort !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variableName}=${freePort}.`,
    );
  }
  return port;
}
