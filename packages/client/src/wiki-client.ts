import { type Endpoint, takesBody } from "@aiwiki/protocol/endpoints";
import { create as createAxios } from "axios";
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
  /** 0 waits for ever. */
  timeoutMs?: number;
  onBytesReceived?: (bytes: number) => void;
}

export interface WikiClient {
  /** Rejects with a `CallError`. */
  call<Input extends z.ZodObject, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
    options?: CallOptions,
  ): Promise<z.output<Output>>;
}

export function createWikiClient({
  server,
  token,
  timeoutMs = 15_000,
  onUnauthorized,
}: ClientOptions): WikiClient {
  const http = createAxios({
    baseURL: server,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
  });

  return {
    async call(endpoint, input, options = {}) {
      const fields: Record<string, unknown> = { ...input };
      const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
        const value = String(fields[name]);
        delete fields[name];
        return encodeURIComponent(value);
      });
      const { onBytesReceived } = options;
      try {
        const response = await http.request<unknown>({
          method: endpoint.method,
          url,
          ...(takesBody(endpoint.method) ? { data: fields } : { params: fields }),
          timeout: options.timeoutMs ?? timeoutMs,
          signal: options.signal,
          onDownloadProgress: onBytesReceived && (({ loaded }) => onBytesReceived(loaded)),
        });
        const reply = endpoint.output.safeParse(response.data);
        if (!reply.success) throw unexpectedReply(response.status);
        return reply.data;
      } catch (error) {
        const failure = toCallError(error);
        if (failure instanceof CallError && failure.code === "unauthorized") onUnauthorized?.();
        throw failure;
      }
    },
  };
}
