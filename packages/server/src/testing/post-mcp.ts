/** One MCP request with no client library, for tests that choose its headers. */
export function postMcp(
  serverUrl: string,
  headers: Record<string, string>,
  request: { method: string; params?: object },
): Promise<Response> {
  return fetch(`${serverUrl}/mcp`, {
    method: "POST",
    headers: {
      ...headers,
      Accept: "application/json, text/event-stream",
      "Content-Type": "application/json",
    },
    body: JSON.stringify({ jsonrpc: "2.0", id: 1, ...request }),
  });
}
