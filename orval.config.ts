import { defineConfig } from 'orval';

export default defineConfig({
  liasse: {
    input: './server/openapi.json',
    output: {
      target: './libs/api-client/src/generated/api.ts',
      client: 'axios-functions',
      mode: 'split',
      clean: true,
      formatter: 'prettier',
      override: {
        header: () => ['Generated from server/openapi.json by `npx orval`. Do not edit.'],
        mutator: { path: './libs/api-client/src/httpClient.ts', name: 'sendRequest' },
      },
    },
  },
});
