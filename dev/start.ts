import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

const DEFAULT_METRO_PORT = '8081';

const apiPort = process.env.PORT;
const metroPort = process.env.RCT_METRO_PORT || DEFAULT_METRO_PORT;

function getExpoEnvironment(): Record<string, string> {
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Headless mode skips the download of React Native DevTools, but also the QR code and the keys.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    ...(apiPort && { EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` }),
  };
}

if (!existsSync('server/node_modules')) {
  console.error('The server\'s packages are missing. Run "npm ci --prefix server" first.');
  process.exit(1);
}

console.log(`Browser preview: http://localhost:${metroPort}`);

const { result } = concurrently(
  [
    { command: 'node --import tsx dev/main.ts {@}', cwd: 'server' },
    {
      command: `expo start dev --dev-client --port ${metroPort}`,
      env: { ...getExpoEnvironment(), ...process.env },
    },
  ],
  {
    // Expo needs the terminal itself for its QR code and keys.
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    additionalArguments: process.argv.slice(2),
  },
);
result.catch(() => {
  process.exitCode = 1;
});
