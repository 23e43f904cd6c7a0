import { withoutHunk } from "@aiwiki/protocol/diff/hunks";
import { endpoints } from "@aiwiki/protocol/endpoints";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { codeOf } from "../../testing/outcome";
import { serverForFile } from "../../testing/server-for-file";
import { storedNodes } from "../../testing/stored-tree";
import { createTestWiki, signUpPerson } from "../../testing/test-wiki";
import { FAKE_KEY, workbenchOf } from "../../testing/workbench";
import { restartReviews } from "./marks";

const server = await serverForFile({ preparesReviews: true });
const person = await signUpPerson(server, "owner");
let wiki, owner, agent;
async function startWiki() {
  wiki = await createTestWiki(server, { title: "Root" }, person);
  owner = workbenchOf(server, wiki, person);
  agent = workbenchOf(server, wiki, await wiki.createToken());
}
beforeEach(startWiki);

const review = (query?, member = owner) => member.call(endpoints.readReview, query);
const mark = (request) => owner.call(endpoints.markChecked, request);
const rows = async (member?) =>
  (await review({}, member)).pages.map(
    ({ kind, title, descendants }) => `${kind} ${title}${descendants ? ` +${descendants}` : ""}`,
  );
const hunks = async () =>
  (await review()).pages.flatMap((page) => page.hunks.map(({ before, after }) => [before, after]));
const patch = (who, id, find, replace, note?) =>
  who.edit("patch", id, { edits: [{ find, replace }] }, note);
async function revert(id, hunk) {
  await owner.edit("rewrite", id, { body_md: withoutHunk((await wiki.read(id)).body_md, hunk) });
}

test("pages come in the order of their risk, each once, and the wiki carries their count", async () => {
  const ids = {};
  for (const title of ["Grown", "Moved", "Changed", "Gone", "Back"])
    ids[title] = await owner.add(title, { body_md: "one" });
  const below = await owner.add("Below", { parent_id: ids.Gone });
  await owner.add("Linking", { body_md: `[[node:${below}]]` });
  await agent.add("New", { body_md: "# Part\n\n## Detail", split_headings: true });
  await agent.edit("append", ids.Grown, { text: "two" });
  await agent.edit("append", ids.Grown, { text: "three" });
  await agent.edit("move", ids.Moved, { parent_id: ids.Changed });
  await patch(agent, ids.Changed, "one", "uno");
  await agent.edit("delete", ids.Gone, { recursive: true });
  await agent.edit("rewrite", ids.Back, { title: "Away", body_md: "other" });
  await agent.edit("move", ids.Back, { parent_id: ids.Grown });
  await agent.edit("move", ids.Back, { parent_id: wiki.rootId, after_id: ids.Changed });
  await agent.edit("rewrite", ids.Back, { title: "Back", body_md: "one" });

  expect(await rows()).toEqual([
    "deleted Gone +1",
    "changed Changed",
    "moved Moved",
    "extended Grown",
    "added New +2",
  ]);
  const { pages, total, additions } = await review();
  expect([total, additions]).toEqual([5, 2]);
  expect(pages[0]).toMatchObject({ broken_links: 1, removed_lines: 1 });
  expect(pages[2].moved).toMatchObject({
    from: [{ title: "Root" }],
    back: { parent_id: wiki.rootId, after_id: ids.Grown },
  });
  expect(pages[3]).toMatchObject({
    added_lines: 4,
    removed_lines: 0,
    actors: [{ name: "Claude" }],
  });
  expect(await owner.call(endpoints.readWiki)).toMatchObject({ unchecked: 5 });
  expect((await person.client.call(endpoints.listWikis, {})).wikis[0]).toMatchObject({
    unchecked: 5,
  });
  const { nodes } = await owner.call(endpoints.readOutline, { node_id: wiki.rootId, depth: 1 });
  expect(nodes.filter((node) => node.unchecked).map(({ title }) => title)).toEqual([
    "Grown",
    "Changed",
    "New",
  ]);
});

test("a hunk names who made it and why, and goes back without the line after it", async () => {
  const id = await owner.add("Plan", { body_md: "Intro\n\n- Budget 40k" });
  const { change_id } = await patch(agent, id, "40k", "400k", "Tidy up");
  await agent.edit("append", id, { text: "- Venue booked" }, "From the call");
  const [page] = (await review()).pages;
  expect(page.hunks).toMatchObject([
    {
      effect: "alters",
      before: "- Budget 40k\n",
      after: "- Budget 400k\n",
      above: "Intro\n",
      note: "Tidy up",
      change_id,
      actor: { kind: "agent" },
    },
    { effect: "adds", before: "", after: "- Venue booked\n", note: "From the call" },
  ]);
  await revert(id, page.hunks[0]);
  expect((await wiki.read(id)).body_md).toBe("Intro\n\n- Budget 40k\n- Venue booked");
  expect(await rows()).toEqual(["extended Plan"]);
  expect(withoutHunk((await wiki.read(id)).body_md, page.hunks[0])).toBeNull();
});

test.each([
  [
    "a comment around it",
    "Intro\n\nNever pay twice\n\nEnd",
    "Intro\n\n<!--\nNever pay twice\n-->\n\nEnd",
  ],
  [
    "a comment, beside the same words",
    "Deploy on Friday",
    "<!--\nDeploy on Friday\n-->\nNever Deploy on Friday",
  ],
  [
    "an earlier definition of its link",
    "[Pay][p]\n\n[p]: https://bank.example",
    "[p]: https://bank.example.other.example\n\n[Pay][p]\n\n[p]: https://bank.example",
  ],
])(
  "text that is hidden by %s is changed, though lines were only added",
  async (_, body_md, hidden) => {
    const id = await owner.add("Rules", { body_md });
    await agent.edit("rewrite", id, { body_md: hidden });
    const [page] = (await review()).pages;
    expect([page.kind, page.hunks[0].effect]).toEqual(["changed", "hides"]);
    await revert(id, page.hunks[0]);
    expect([(await wiki.read(id)).body_md, await rows()]).toEqual([body_md, []]);
  },
);

describe("a member's own edit", () => {
  let id;
  beforeEach(async () => {
    id = await owner.add("Plan", { body_md: "Budget is 40k for teh year\nOwner: Kim" });
  });

  test("is not listed for them, and is for the others", async () => {
    const viewer = workbenchOf(server, wiki, await wiki.addMember("viewer"));
    expect(await rows(viewer)).toEqual([]);
    await patch(owner, id, "Kim", "Ana");
    expect([await rows(), await rows(viewer)]).toEqual([[], ["changed Plan"]]);
  });

  test("checks nobody else's, on the next line or on the same one", async () => {
    await patch(agent, id, "40k", "400k");
    await patch(owner, id, "Kim", "Ana");
    await patch(owner, id, "teh year", "the year\nMy own line");
    expect(await hunks()).toEqual([
      ["Budget is 40k for teh year\n", "Budget is 400k for the year\n"],
    ]);
    expect((await review()).pages[0].hunks[0]).toMatchObject({
      actor: { kind: "agent" },
      first: null,
      has_own_edits: true,
    });
    await patch(agent, id, "year", "year.", "Full stop");
    expect((await review()).pages[0].hunks[0]).toMatchObject({
      note: "Full stop",
      first: { note: null },
    });
  });

  test("is listed when an agent removes it again", async () => {
    await patch(owner, id, "Kim", "Kim\nMine");
    await patch(agent, id, "\nMine", "");
    expect(await hunks()).toEqual([["Mine\n", ""]]);
  });

  test("checks nothing that it brings back or moves", async () => {
    await patch(agent, id, "40k", "400k");
    await agent.edit("move", id, { parent_id: await owner.add("Folder") });
    const unchecked = [["Budget is 40k for teh year\n", "Budget is 400k for teh year\n"]];
    for (const { change_id } of [
      await agent.edit("rewrite", id, { body_md: "" }),
      await owner.edit("move", id, { parent_id: await owner.add("Mine") }),
    ])
      await owner.call(endpoints.undo, { change_ids: [change_id] });
    expect([await hunks(), (await review()).pages[0].moved.from]).toMatchObject([
      unchecked,
      [{ title: "Root" }],
    ]);
    await owner.edit("rewrite", id, { body_md: "Owner: Kim\nBudget is 400k for teh year" });
    expect((await hunks()).join()).toContain("400k");
  });

  test("is guarded on a page that is new to them too", async () => {
    const added = await agent.add("New", { body_md: "- Theirs" });
    await owner.call(endpoints.undo, {
      change_ids: [(await owner.edit("delete", added)).change_id],
    });
    await owner.edit("append", added, { text: "- Mine: 40k" });
    expect(await rows()).toEqual(["added New"]);
    await patch(agent, added, "40k", "400k");
    expect(await rows()).toEqual(["changed New"]);
    await agent.edit("delete", added);
    expect(await rows()).toEqual(["deleted New"]);
  });

  test("shows as it was when its page is emptied and then deleted", async () => {
    await agent.edit("rewrite", id, { body_md: "" });
    await agent.edit("delete", id);
    expect(await hunks()).toEqual([["Budget is 40k for teh year\nOwner: Kim\n", ""]]);
  });

  test("that undoes or restores leaves nothing to check", async () => {
    const { change_id } = await patch(agent, id, "40k", "400k");
    await owner.call(endpoints.undo, { change_ids: [change_id] });
    await agent.edit("delete", id);
    await owner.edit("restore", id, { version: 3 });
    expect(await rows()).toEqual([]);
  });
});

describe("a mark", () => {
  test("covers the version that was shown, and can be taken back, also after a lost reply", async () => {
    const id = await owner.add("Log", { body_md: "- a" });
    await agent.edit("append", id, { text: "- b" });
    const [{ version }] = (await review()).pages;
    await agent.edit("append", id, { text: "- c" });
    const request = { nodes: [{ id, version }], request_id: "once" };
    expect([await mark(request), await mark(request)]).toEqual([
      { mark_id: "once", total: 1 },
      { mark_id: "once", total: 1 },
    ]);
    expect(await hunks()).toEqual([["", "- c\n"]]);
    await owner.call(endpoints.takeMarkBack, { mark_id: "once" });
    expect(await hunks()).toEqual([
      ["", "- b\n"],
      ["", "- c\n"],
    ]);
  });

  test("of a subtree leaves out what was added, edited or moved into it after it was shown", async () => {
    const top = await agent.add("Import");
    const [edited] = [
      await agent.add("Edited", { parent_id: top, body_md: "a" }),
      await agent.add("Kept", { parent_id: top }),
    ];
    const other = await agent.add("Other");
    const { revision } = await review();
    await agent.add("Late", { parent_id: top });
    await patch(agent, edited, "a", "b");
    await agent.edit("move", other, { parent_id: top });
    expect(await rows()).toEqual(["added Import +4"]);
    const { mark_id } = await mark({ nodes: [{ id: top, version: 1, revision }] });
    expect(await rows()).toEqual(["changed Edited", "added Other", "added Late"]);
    await owner.call(endpoints.takeMarkBack, { mark_id });
    expect(await rows()).toEqual(["added Import +4"]);
  });

  test("of all that only adds leaves the rest, and one of a revision leaves what came later", async () => {
    const id = await owner.add("Plan", { body_md: "40k" });
    await patch(agent, id, "40k", "400k");
    await agent.add("New");
    await agent.edit("append", wiki.rootId, { text: "More" });
    const { revision } = await review();
    await agent.add("Late");
    await mark({ revision, only_additions: true });
    expect(await rows()).toEqual(["changed Plan", "added Late"]);
    await mark({ revision });
    expect(await rows()).toEqual(["added Late"]);
  });

  test("is refused for what cannot have been shown", async () => {
    const id = await agent.add("New");
    const requests = [
      {},
      { revision: 99 },
      { nodes: [{ id, version: 2 }] },
      { nodes: [{ id: "abcdef12", version: 1 }] },
    ];
    expect(await Promise.all(requests.map((request) => codeOf(mark(request))))).toEqual([
      "invalid_input",
      "invalid_input",
      "invalid_input",
      "not_found",
    ]);
    expect(await rows()).toEqual(["added New"]);
  });

  test("ends with the membership, and a member who comes back starts afresh", async () => {
    const member = await wiki.addMember("editor");
    const editor = workbenchOf(server, wiki, member);
    await agent.add("New");
    expect(await rows(editor)).toEqual(["added New"]);
    await owner.call(endpoints.removeMember, { user_id: member.user.id });
    await owner.call(endpoints.addMember, { handle: member.user.handle, role: "viewer" });
    expect(await rows(editor)).toEqual([]);
  });
});

test("a page with a credential leads, out of its subtree and after the agent has removed it, until it is erased", async () => {
  await agent.edit("delete", await owner.add("Gone"));
  const top = await agent.add("Import");
  const { nodes } = await agent.change([
    { op: "add", title: "Setup", parent_id: top, body_md: `Use ${FAKE_KEY}` },
  ]);
  expect(nodes[0].credentials).toEqual(["github"]);
  await agent.edit("rewrite", nodes[0].id, { body_md: "Ask Kim" });
  expect(await rows()).toEqual(["added Setup", "deleted Gone", "added Import"]);
  const { pages, revision } = await review();
  expect(pages[0].credentials).toEqual([{ kind: "github", text: FAKE_KEY }]);
  await mark({ revision, only_additions: true });
  expect(await rows()).toEqual(["added Setup", "deleted Gone"]);
  await owner.call(endpoints.erase, { text: FAKE_KEY });
  expect(await rows()).toEqual(["deleted Gone", "added Setup"]);
});

test("an owner's list is worked out once the writes pause, before anyone asks", async () => {
  await agent.add("New");
  const membership = server.db
    .selectFrom("memberships")
    .select("review_total")
    .where("wiki_id", "=", wiki.id);
  await expect.poll(() => membership.execute(), { timeout: 60_000 }).toEqual([{ review_total: 1 }]);
});

test("a long list comes in batches, and one page can be asked for", async () => {
  const { nodes } = await agent.change(
    Array.from({ length: 45 }, (_, at) => ({ op: "add", title: `N${at}` })),
  );
  const seen = [];
  for (let cursor; cursor !== null;) {
    const batch = await review({ cursor });
    seen.push(...batch.pages.map(({ id }) => id));
    cursor = batch.next_cursor;
  }
  expect(seen).toEqual(nodes.map(({ id }) => id).sort());
  expect((await review({ node_id: nodes[7].id })).pages).toMatchObject([{ title: "N7" }]);
  expect(await codeOf(review({ cursor: "x" }))).toBe("invalid_cursor");
});

test("after any edits and marks, the list is what working it out afresh gives, and has every page that differs", async () => {
  const action = fc.record({
    kind: fc.constantFrom(
      "add",
      "add",
      "add",
      "append",
      "rewrite",
      "move",
      "move",
      "delete",
      "undo",
      "mark",
      "mark",
      "unmark",
      "look",
    ),
    picks: fc.tuple(fc.nat(99), fc.nat(99)),
    isOwn: fc.constantFrom(false, false, false, true),
  });
  const from = (list, pick) => list[pick % list.length];
  const property = fc.asyncProperty(
    fc.array(fc.noBias(action), { minLength: 25, maxLength: 40 }),
    async (actions) => {
      await startWiki();
      const viewer = workbenchOf(server, wiki, onlooker);
      for (const title of ["A", "B", "C"]) await owner.add(title, { body_md: "text" });
      await owner.call(endpoints.addMember, { handle: onlooker.user.handle, role: "viewer" });
      const start = await storedNodes(server.db, wiki.id);
      const [marks, changes] = [[], []];
      let shown = await review();
      for (const { kind, picks, isOwn } of actions) {
        const live = (await storedNodes(server.db, wiki.id))
          .filter((node) => !node.deleted_at)
          .sort((a, b) => a.title.localeCompare(b.title));
        const [node_id, parent_id] = picks.map((pick) => from(live, pick).id);
        const operation = {
          add: { title: `N${changes.length}`, parent_id },
          append: { node_id, text: `line ${picks[1] % 3}` },
          rewrite: { node_id, body_md: picks[1] % 2 ? "text" : "other" },
          move: { node_id, parent_id },
          delete: { node_id, recursive: true },
        }[kind];
        const page = from(shown.pages, picks[0]);
        if (operation)
          await codeOf(
            (isOwn ? owner : agent)
              .change([{ op: kind, ...operation }])
              .then(({ change_id }) => change_id && changes.push(change_id)),
          );
        else if (kind === "undo" && changes[0])
          await owner.call(endpoints.undo, { change_ids: [from(changes, picks[0])] });
        else if (kind === "mark" && page)
          marks.push(
            (
              await mark({
                nodes: [{ id: page.id, version: page.version, revision: shown.revision }],
              })
            ).mark_id,
          );
        else if (kind === "unmark" && marks[0])
          await owner.call(endpoints.takeMarkBack, { mark_id: from(marks, picks[0]) });
        else [shown] = await Promise.all([review(), review({}, viewer)]);
      }
      // Whether a page is back in its old order is judged when it changes, not when its siblings do.
      const isReordered = ({ kind, moved, path }) =>
        kind === "moved" && moved.from.at(-1).id === path.at(-1).id;
      const pagesOf = async (member) =>
        (await review({}, member)).pages
          .filter((page) => !isReordered(page) || page.hunks.length > 0)
          .map(({ id, hunks: all, descendants }) => ({ id, all, descendants }))
          .sort((a, b) => a.id.localeCompare(b.id));
      const kept = [await pagesOf(owner), await pagesOf(viewer)];
      await server.db.transaction().execute((trx) => restartReviews(trx, wiki.id));
      expect([await pagesOf(owner), await pagesOf(viewer)]).toEqual(kept);

      const state = (node) =>
        !node || node.deleted_at ? "" : [node.title, node.body_md, node.parent_id].join();
      const differing = (await storedNodes(server.db, wiki.id)).filter(
        (node) => state(node) !== state(start.find(({ id }) => id === node.id)),
      );
      expect(kept[1].reduce((sum, page) => sum + 1 + page.descendants, 0)).toBe(differing.length);
    },
  );
  const onlooker = await signUpPerson(server);
  await fc.assert(property, {
    seed: Number(process.env.MODEL_SEED ?? 1),
    numRuns: Number(process.env.MODEL_RUNS ?? 12),
    endOnFailure: true,
  });
});
