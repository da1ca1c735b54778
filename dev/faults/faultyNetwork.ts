import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

export const NETWORK_FAULTS = [
  "lost_request",
  "lost_response",
  "duplicate",
  "server_error",
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number] | "none";

const sendRequest = getAdapter("http");

/** Gives the next requests of `instance` the given faults, in order. Later ones succeed. */
export function injectNetworkFaults(
  instance: AxiosInstance,
  faults: readonly NetworkFault[]
): void {
  const remainingFaults = [...faults];
  instance.defaults.adapter = (request) =>
    sendWithFault(request, remainingFaults.shift() ?? "none");
}

async function sendWithFault(
  request: InternalAxiosRequestConfig,
  fault: NetworkFault
): Promise<AxiosResponse> {
  const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
  switch (fault) {
    case "none":
      return sendRequest(request);
    case "duplicate":
      return (
        await Promise.all([
          sendRequest({ ...request, headers: request.headers.concat() }),
          sendRequest(request),
        ])
      )[0];
    case "lost_request":
      throw networkError;
    case "lost_response":
      await sendRequest(request);
      throw networkError;
    case "server_error": {
      const response = { status: 500, statusText: "", data: "", headers: {}, config: request };
      throw new AxiosError(
        "Server Error",
        AxiosError.ERR_BAD_RESPONSE,
        request,
        undefined,
        response
      );
    }
  }
}
