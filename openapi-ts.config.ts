import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: { path: 'src/core/api/generated', entryFile: false },
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, dates: { offset: true } }],
});
