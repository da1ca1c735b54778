import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.yaml",
  output: "src/api/generated",
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    "@hey-api/typescript",
    { name: "zod", dates: { offset: true } },
    {
      name: "@hey-api/sdk",
      validator: { response: "zod" },
      // Every call names its client, and each client is bound to one session.
      client: false,
      auth: false,
    },
  ],
});
