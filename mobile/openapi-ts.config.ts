import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: 'src/api/generated',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    // Each call must name its client, so that no request can use another account's token.
    { name: '@hey-api/sdk', client: false },
  ],
});
