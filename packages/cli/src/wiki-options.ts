import { CallError } from "@aiwiki/client/call-error";
import { createWikiClient, type WikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import type { Wiki } from "@aiwiki/protocol/wikis";
import { SetupError } from "@aiwiki/server/support/setup-error";
import { Command, InvalidArgumentError, Option } from "commander";

export interface WikiOptions {
  server: string;
  token?: string;
  wiki?: string;
}

/** Takes any address on the server, since people paste the MCP endpoint or a page's link. */
function parseServer(text: string): string {
  const url = URL.parse(text.trim());
  if (url && /^https?:$/.test(url.protocol)) return url.origin;
  throw new InvalidArgumentError("Give an address such as https://wiki.example.com.");
}

/** A command that works on one wiki, through a running server's API. */
export function wikiCommand(name: string): Command {
  return new Command(name)
    .addOption(
      new Option("--server <url>", "the server's address")
        .env("AIWIKI_SERVER")
        .default("http://127.0.0.1:4280")
        .argParser(parseServer),
    )
    .addOption(new Option("--token <token>", "an agent connection's token").env("AIWIKI_TOKEN"))
    .option("--wiki <slug>", "the wiki, for a person's token that reaches several");
}

function chooseWiki(wikis: Wiki[], wanted: string | undefined): Wiki {
  const [wiki, other] = wikis.filter(({ id, slug }) => !wanted || [id, slug].includes(wanted));
  if (wiki && !other) return wiki;
  if (wikis.length === 0)
    throw new SetupError("This token reaches no wiki. Create one in the app.");
  throw new SetupError(`Choose a wiki with --wiki: ${wikis.map(({ slug }) => slug).join(", ")}.`);
}

export async function withWiki(
  { server, token, wiki }: WikiOptions,
  work: (client: WikiClient, wiki: Wiki) => Promise<void>,
): Promise<void> {
  if (!token || !/^[\x21-\x7e]+$/.test(token.trim())) {
    throw new SetupError(
      "Give a token with --token or AIWIKI_TOKEN. The wiki's owner makes one in Agent connections.",
    );
  }
  const client = createWikiClient({ server, token: token.trim() });
  try {
    const { wikis } = await client.call(endpoints.listWikis, {});
    await work(client, chooseWiki(wikis, wiki));
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    const hint = error.code === "unreachable" ? ` Is it running at ${server}?` : "";
    throw new SetupError(error.message + hint);
  }
}
