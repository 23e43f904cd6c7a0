export interface SetupFacts {
  /** The MCP endpoint. */
  url: string;
  token: string;
  /** The wiki's slug, so that one client can hold several wikis. */
  slug: string;
}

/** What to paste: into the named file or, without one, a terminal. */
export interface Setup {
  file?: string;
  text: string;
  /** For a command that needs a Unix shell, what it writes and where. */
  byHand?: { file: string; text: string };
}

/** The server under the name by which a client lists it. */
interface Entry {
  name: string;
  url: string;
  bearer: string;
}

/** A server's reply ends up in a terminal, so nothing that a shell reads inside quotes stays in it. */
function inert(text: string): string {
  return text.replace(/[^\w.:/[\]-]/g, "_");
}

function json(value: object): string {
  return JSON.stringify(value, null, 2);
}

/** One command, whose new files only their owner can read. */
function privately(commands: readonly string[]): string {
  return `(umask 077 && ${commands.join(" &&\n")})`;
}

function claudeCode({ name, url, bearer }: Entry): Setup {
  // `add` refuses a name that it has, which would leave a revoked token in place.
  const lines = [
    `claude mcp remove --scope user ${name} 2>/dev/null`,
    `claude mcp add --scope user --transport http ${name} "${url}" --header "Authorization: ${bearer}"`,
  ];
  return { text: lines.join("\n") };
}

function claudeDesktop({ name, url, bearer }: Entry): Setup {
  // Some clients split an argument at its spaces, so the bridge takes the header from a variable.
  const args = ["-y", "mcp-remote", url, "--header", "Authorization:${AUTH}"];
  if (url.startsWith("http:")) args.push("--allow-http");
  return {
    file: "claude_desktop_config.json",
    text: json({ mcpServers: { [name]: { command: "npx", args, env: { AUTH: bearer } } } }),
  };
}

function cursor({ name, url, bearer }: Entry): Setup {
  const server = { url, headers: { Authorization: bearer } };
  return { file: ".cursor/mcp.json", text: json({ mcpServers: { [name]: server } }) };
}

function vsCode({ name, url, bearer }: Entry): Setup {
  const server = { type: "http", url, headers: { Authorization: bearer } };
  return { file: ".vscode/mcp.json", text: json({ servers: { [name]: server } }) };
}

/** `codex mcp add` takes no header, and Codex won't start with a table that stands twice. */
function codex({ name, url, bearer }: Entry): Setup {
  const folder = "${CODEX_HOME:-$HOME/.codex}";
  const table = `[mcp_servers.${name}]\nurl = "${url}"\nhttp_headers = { Authorization = "${bearer}" }`;
  return {
    text: privately([
      `mkdir -p "${folder}"`,
      `codex mcp remove ${name} >/dev/null`,
      `echo '\n${table}' >> "${folder}/config.toml"`,
    ]),
    byHand: { file: "~/.codex/config.toml", text: table },
  };
}

/** An extension, since `gemini mcp add` writes out the `$VARIABLES` in the settings of other servers. */
function geminiCli({ name, url, bearer }: Entry): Setup {
  const folder = `~/.gemini/extensions/${name}`;
  const file = `${folder}/gemini-extension.json`;
  const server = { type: "http", url, headers: { Authorization: bearer } };
  const text = json({ name, version: "1.0.0", mcpServers: { [name]: server } });
  return {
    text: privately([`mkdir -p ${folder}`, `echo '${text}' > ${file}`]),
    byHand: { file, text },
  };
}

function openCode({ name, url, bearer }: Entry): Setup {
  return { text: `opencode mcp add ${name} --url "${url}" --header "Authorization=${bearer}"` };
}

/** What to paste into each client that takes a token. A command pasted again replaces the entry. */
export function setupByClient({ url, token, slug }: SetupFacts): Map<string, Setup> {
  const entry = { name: `wiki-${inert(slug)}`, url: inert(url), bearer: `Bearer ${inert(token)}` };
  return new Map([
    ["Claude Code", claudeCode(entry)],
    ["Claude Desktop", claudeDesktop(entry)],
    ["Cursor", cursor(entry)],
    ["VS Code", vsCode(entry)],
    ["Codex", codex(entry)],
    ["Gemini CLI", geminiCli(entry)],
    ["OpenCode", openCode(entry)],
  ]);
}
