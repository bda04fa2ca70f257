// Runs the dev server, the panel and the app together; Ctrl+C stops all three.
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';

const PANEL_PORT = 5173;
const APP_PORT = 8081;
const HEALTH_POLL_MS = 500;
const serverUrl = `http://127.0.0.1:${process.env.PORT || 4000}`;

async function isServerReady(): Promise<boolean> {
    const response = await fetch(`${serverUrl}/health`).catch(() => null);
    return response?.ok ?? false;
}

const { result } = concurrently(
    [
        { name: 'server', command: 'npm run -s dev:server' },
        { name: 'panel', command: `npm run -s dev -w panel -- --port ${PANEL_PORT} --strictPort --logLevel warn` },
        {
            name: 'app',
            command: `npm run -s dev -w dev/mobile -- --port ${APP_PORT}`,
            env: { EXPO_PUBLIC_API_URL: serverUrl }
        }
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }
);
result.then(
    () => process.exit(0),
    () => process.exit(1)
);

while (!(await isServerReady())) await delay(HEALTH_POLL_MS);

console.log(`
Kho Zin is running.

  App            http://localhost:${APP_PORT}  (the first load takes a minute to bundle)
  Panel          http://localhost:${PANEL_PORT}/admin/
  API reference  ${serverUrl}/api/docs
  Mail and SMS   ${serverUrl}/dev/outbox
  Test logins    dev/accounts.json
`);
