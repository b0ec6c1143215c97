import { existsSync } from 'node:fs';

// npm writes this file last, so an interrupted install fails the check too.
if (!existsSync('server/node_modules/.package-lock.json')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}
