import { encode } from "gpt-tokenizer";
import { expect, test } from "vitest";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();

test("a hit has its title, short id, version, path, date and the answer", async () => {
  const wiki = await createTestWiki(server);
  const agent = await wiki.connectAgent();
  const dayOf = async (id: string) => (await wiki.read(id)).updated_at.slice(0, 10);
  const handbook = await agent.add("Handbook", { body_md: "Read the logs." });
  const parent_id = await agent.add("Data", { parent_id: handbook });
  const filler = "This sentence only fills the page. ".repeat(40);
  const body_md = `${filler}Audit logs are kept for 400 days. ${filler}`;
  const id = await agent.add("Retention policy", { parent_id, body_md });

  const reply = await agent.call("search", { query: "are audit logs keptt?" });
  expect(reply.split("\n")).toEqual([
    'No "keptt"; searched for "kept".',
    `Retention policy [${id} v1] in Handbook > Data (${await dayOf(id)})`,
    expect.stringMatching(/^…Audit logs are kept for 400 days\. This/),
    "Partial matches:",
    `Handbook [${handbook} v1] in Field Notes (${await dayOf(handbook)})`,
    "Read the logs.",
  ]);
  expect(await agent.call("search", { query: "zeppelin" })).toMatch(/^No matches/);
});

test.each([
  ["English", "The quarterly report is filed with the regional office before the audit. "],
  ["Portuguese", "As configurações de exportação são revisadas nas reuniões de manutenção. "],
  ["Chinese", "我们的备份策略很简单，每天晚上把数据库复制到另一个机房。"],
  ["code", "cfg.x[3]={id:0x9f3a,re:/^\\d+$/}; kubectl -n ns7 get po "],
])("five hits in %s, with long titles and paths, cost at most 350 tokens", async (_, sentence) => {
  const agent = await (await createTestWiki(server)).connectAgent();
  const text = sentence.repeat(20);
  let parent_id: string | undefined;
  for (let depth = 0; depth < 10; depth += 1) {
    const body_md = depth < 4 ? "" : `${text} zeppelin ${text}`;
    parent_id = await agent.add(text.slice(0, 200), { parent_id, body_md });
  }
  const reply = await agent.call("search", { query: "zeppelin" });
  expect(reply.match(/ v1\] in .*\n.*zeppelin/g)).toHaveLength(5);
  expect(reply).toContain("6 hits. More");
  expect(encode(reply).length).toBeLessThanOrEqual(350);
});
