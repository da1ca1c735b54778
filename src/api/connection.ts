import { create as createAxios, isAxiosError } from "axios";

import { getProblem } from "./errors";
import { refreshSession, type Session } from "./generated";
import { type Client, createClient } from "./generated/client";

const REQUEST_TIMEOUT_MS = 30_000;
/** The server's timeout for operations that issue or cancel assignments in bulk. */
export const BULK_TIMEOUT_MS = 120_000;
/** Two thirds of an access token's lifetime. */
const MAX_TOKEN_AGE_MS = 10 * 60_000;

/** A way to call the API. It is bound to one session, so it can never send another's token. */
export interface Connection {
  baseUrl: string;
  /** Pass this to the generated functions: `listSites({ client })`. */
  client: Client;
  /** Returns the headers for a request that does not go through `client`, such as a download. */
  getAuthHeaders: () => Promise<Record<string, string>>;
}

interface ConnectionOptions {
  baseUrl: string;
  session?: Session;
  /** Called with the problem code when the server refuses the refresh token. */
  onSessionEnded?: (code: string) => void;
}

export function createConnection({
  baseUrl,
  session,
  onSessionEnded,
}: ConnectionOptions): Connection {
  const publicAxios = createAxios({ timeout: REQUEST_TIMEOUT_MS });
  const publicClient = createClient({ axios: publicAxios, baseURL: baseUrl, throwOnError: true });
  if (!session) return { baseUrl, client: publicClient, getAuthHeaders: async () => ({}) };

  const { refreshToken } = session;
  let authorization = `Bearer ${session.accessToken}`;
  let refreshedAtMs = 0;
  let pendingRefresh: Promise<void> | undefined;

  async function requestAccessToken(): Promise<void> {
    try {
      const { data } = await refreshSession({ client: publicClient, body: { refreshToken } });
      authorization = `Bearer ${data.accessToken}`;
      refreshedAtMs = Date.now();
    } catch (error) {
      // A 401 without a problem document comes from a proxy, and must not end the session.
      const problem = getProblem(error);
      if (problem?.status === 401) onSessionEnded?.(problem.code);
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  function refreshAccessToken(): Promise<void> {
    return (pendingRefresh ??= requestAccessToken());
  }

  const sessionAxios = createAxios({ timeout: REQUEST_TIMEOUT_MS });
  sessionAxios.interceptors.request.use((request) => {
    request.headers.Authorization = authorization;
    return request;
  });
  sessionAxios.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    if (error.config.headers.Authorization === authorization) await refreshAccessToken();
    error.config.headers.Authorization = authorization;
    // publicAxios has no interceptors, so the request is repeated only once.
    return publicAxios.request(error.config);
  });

  return {
    baseUrl,
    client: createClient({ axios: sessionAxios, baseURL: baseUrl, throwOnError: true }),
    getAuthHeaders: async () => {
      if (Math.abs(Date.now() - refreshedAtMs) > MAX_TOKEN_AGE_MS) await refreshAccessToken();
      return { Authorization: authorization };
    },
  };
}
