export interface SetupFacts {
  /** The MCP endpoint. */
  url: string;
  token: string;
  /** The wiki's slug, so that one client can hold several wikis. */
  slug: string;
}

/** One thing to paste: into the named file or, without one, a terminal. */
interface SetupStep {
  file?: string;
  text: string;
}

function json(value: object): string {
  return JSON.stringify(value, null, 2);
}

/** What to paste into each client that takes a token. */
export function setupSteps({ url, token, slug }: SetupFacts): Map<string, SetupStep[]> {
  const name = `wiki-${slug}`;
  const bearer = `Bearer ${token}`;
  const headers = { Authorization: bearer };
  const variable = `${name.replaceAll("-", "_").toUpperCase()}_TOKEN`;
  // Some clients split an argument at its spaces, so the bridge takes the header from a variable.
  const bridge = ["-y", "mcp-remote", url, "--header", "Authorization:${AUTH}"];
  if (url.startsWith("http:")) bridge.push("--allow-http");
  return new Map([
    [
      "Claude Code",
      [
        {
          text: `claude mcp add --transport http ${name} "${url}" --header "Authorization: ${bearer}"`,
        },
      ],
    ],
    [
      "Claude Desktop",
      [
        {
          file: "claude_desktop_config.json",
          text: json({
            mcpServers: { [name]: { command: "npx", args: bridge, env: { AUTH: bearer } } },
          }),
        },
      ],
    ],
    [
      "Cursor",
      [{ file: ".cursor/mcp.json", text: json({ mcpServers: { [name]: { url, headers } } }) }],
    ],
    [
      "VS Code",
      [
        {
          file: ".vscode/mcp.json",
          text: json({ servers: { [name]: { type: "http", url, headers } } }),
        },
      ],
    ],
    [
      "Codex",
      [
        {
          file: "~/.codex/config.toml",
          text: `[mcp_servers.${name}]\nurl = "${url}"\nbearer_token_env_var = "${variable}"`,
        },
        { text: `export ${variable}=${token}` },
      ],
    ],
  ]);
}
