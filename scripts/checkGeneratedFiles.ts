import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { listFiles } from './listFiles';

function readGeneratedFiles(): Map<string, string> {
  const filePaths = [
    'mobile/src/data/glyphs.json',
    'server/openapi.json',
    ...listFiles('server/migrations'),
    ...listFiles('mobile/src/api/generated'),
  ];
  return new Map(filePaths.map(filePath => [filePath, readFileSync(filePath, 'utf8')]));
}

const storedFiles = readGeneratedFiles();
execSync(
  'npm run generate:glyphs && npm run generate:api && npm run generate:migration --prefix server',
);
const stalePaths = [...readGeneratedFiles()]
  .filter(([filePath, text]) => storedFiles.get(filePath) !== text)
  .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
  throw new Error(
    `These generated files were out of date and have been rewritten:\n${stalePaths.join('\n')}`,
  );
}
console.log('The glyphs, the API document, its client and the migrations are up to date.');
