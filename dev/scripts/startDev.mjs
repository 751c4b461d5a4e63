// Starts the server and Expo for a phone. Arguments go to `expo start`.
// Settings: DATABASE_URL, API_PORT, METRO_PORT, LAN_ADDRESS.
import {runExpoWithBackend} from './devProcesses.mjs';
import {findLanAddress, readFreePort} from './network.mjs';
import {runScript} from './runScript.mjs';

await runScript(async () => {
  const apiPort = await readFreePort('API_PORT', 8080);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const lanAddress = process.env.LAN_ADDRESS || findLanAddress();
  if (!lanAddress) {
    console.warn(
      'No LAN address found, so a phone cannot connect. Join its Wi-Fi, or set LAN_ADDRESS.',
    );
  }
  const hostname = lanAddress ?? '127.0.0.1';

  await runExpoWithBackend(
    {
      args: [`--port=${metroPort}`, ...process.argv.slice(2)],
      environment: {
        EXPO_PUBLIC_API_URL: `http://${hostname}:${apiPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      },
    },
    {host: '0.0.0.0', port: apiPort},
  );
});
