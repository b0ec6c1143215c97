import { writeFileSync } from 'node:fs';
import packageJson from '../package.json';
import { createApiRouter } from '../src/routes';

const router = createApiRouter();
router.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});
const document = router.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Faseela API', version: packageJson.version },
  security: [{ bearerToken: [] }],
});

writeFileSync('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
