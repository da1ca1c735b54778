import type { ConfigContext, ExpoConfig } from "expo/config";

export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { apiUrl: process.env.API_URL ?? "" } };
}
