import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';

// npm writes this file last, so an interrupted install fails the check too.
if (!existsSync('server/node_modules/.package-lock.json')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

// Only Expo gets the terminal. It reads Ctrl-C as a key, which a second reader could consume.
const { result } = concurrently(
  [
    { name: 'app', command: 'npm start -w dev', raw: true },
    { name: 'server', command: 'npm run dev --prefix server' },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
await result.catch(() => process.exit(1));
