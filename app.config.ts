import type { ConfigContext, ExpoConfig } from "expo/config";

export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = (process.env.API_URL ?? "").replace(/\/+$/, "");
  if (apiUrl !== "" && !apiUrl.startsWith("https://")) {
    throw new Error(`API_URL "${apiUrl}" must start with https://`);
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: { apiUrl, bugsnagApiKey: process.env.BUGSNAG_API_KEY ?? "" },
  };
}
