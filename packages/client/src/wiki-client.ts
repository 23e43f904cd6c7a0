import { type Endpoint, endpoints, takesJson } from "@aiwiki/protocol/endpoints";
import type { AttachedFile } from "@aiwiki/protocol/files";
import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from "axios";
import type { z } from "zod";
import { CallError, toCallError, unexpectedReply } from "./call-error";

export interface ClientOptions {
  /** The server's origin, such as `https://wiki.example.com`. */
  server: string;
  /** A session or agent token. It is bound to `server` for the client's whole life. */
  token?: string | undefined;
  timeoutMs?: number;
  /** Called when the server no longer accepts the token. */
  onUnauthorized?: () => void;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** 0 waits for ever, which is the default for an upload or download. */
  timeoutMs?: number;
  onBytesSent?: (bytes: number) => void;
  onBytesReceived?: (bytes: number) => void;
}

/** Each call rejects with a `CallError`. */
export interface WikiClient {
  call<Input extends z.ZodObject, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
    options?: CallOptions,
  ): Promise<z.output<Output>>;
  /** Safe to repeat: the same name and content give the same file. */
  upload(
    input: z.input<typeof endpoints.uploadFile.input>,
    content: Blob | ArrayBuffer,
    options?: CallOptions,
  ): Promise<AttachedFile>;
  download(
    input: z.input<typeof endpoints.downloadFile.input>,
    options?: CallOptions,
  ): Promise<{ bytes: Uint8Array<ArrayBuffer>; type: string }>;
  /** For whatever makes the request itself, such as a download to disk. The token is never in `url`. */
  requestFor<Input extends z.ZodObject>(
    endpoint: Endpoint<Input>,
    input: z.input<Input>,
  ): { url: string; headers: Record<string, string> };
}

function describeRequest(endpoint: Endpoint, input: object): AxiosRequestConfig {
  const fields: Record<string, unknown> = { ...input };
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  return {
    method: endpoint.method,
    url,
    ...(takesJson(endpoint) ? { data: fields } : { params: fields }),
  };
}

function readReply<Output extends z.ZodType>(
  output: Output,
  response: AxiosResponse<unknown>,
): z.output<Output> {
  const reply = output.safeParse(response.data);
  if (!reply.success) throw unexpectedReply(response.status);
  return reply.data;
}

export function createWikiClient({
  server,
  token,
  timeoutMs = 15_000,
  onUnauthorized,
}: ClientOptions): WikiClient {
  const headers: Record<string, string> =
    token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const http = createAxios({ baseURL: server, headers });

  async function send<Data>(
    endpoint: Endpoint,
    input: object,
    { onBytesSent, onBytesReceived, ...options }: CallOptions = {},
    extra: AxiosRequestConfig = {},
  ): Promise<AxiosResponse<Data>> {
    try {
      return await http.request<Data>({
        ...describeRequest(endpoint, input),
        timeout: options.timeoutMs ?? (endpoint.bytes ? 0 : timeoutMs),
        signal: options.signal,
        onUploadProgress: onBytesSent && (({ loaded }) => onBytesSent(loaded)),
        onDownloadProgress: onBytesReceived && (({ loaded }) => onBytesReceived(loaded)),
        ...extra,
      });
    } catch (error) {
      const failure = toCallError(error);
      if (failure instanceof CallError && failure.code === "unauthorized") onUnauthorized?.();
      throw failure;
    }
  }

  return {
    call: async (endpoint, input, options) =>
      readReply(endpoint.output, await send(endpoint, input, options)),
    async upload(input, content, options) {
      const response = await send(endpoints.uploadFile, input, options, {
        data: content,
        headers: { "Content-Type": "application/octet-stream" },
        // To follow a redirect, Node would keep all that it has sent.
        maxRedirects: 0,
      });
      return readReply(endpoints.uploadFile.output, response);
    },
    async download(input, options) {
      const response = await send<ArrayBuffer>(endpoints.downloadFile, input, options, {
        responseType: "arraybuffer",
      });
      // A captive portal answers 200 too.
      if (!response.headers["content-disposition"]) throw unexpectedReply(response.status);
      const [type = ""] = String(response.headers["content-type"]).split(";");
      return { bytes: new Uint8Array(response.data), type };
    },
    requestFor: (endpoint, input) => ({
      url: http.getUri(describeRequest(endpoint, input)),
      headers,
    }),
  };
}
