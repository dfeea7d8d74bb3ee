import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: 'client/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@hey-api/sdk',
      client: false,
      operations: { strategy: 'single', containerName: 'Api' },
    },
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
