import { expect, test } from "vitest";
import { StoredWiki } from "./stored-wiki";

const label = (id) => ({ id, title: id });

function node(id, parent_id, fields = {}) {
  return { ...label(id), parent_id, version: 1, child_count: 0, body_md: "", ...fields };
}

const section = (id, parent_id, depth, fields) =>
  node(id, parent_id, { depth, children: [], ...fields });

/** `address` is the path and the node, as in "root/a/b". */
function page(address, sections = [], fields = {}) {
  const path = address.split("/").map(label);
  const { id } = path.pop();
  const child_count = sections.filter(({ depth }) => depth === 1).length;
  return {
    node: node(id, path.at(-1)?.id ?? null, { path, child_count, ...fields }),
    sections,
    link_titles: {},
    next_cursor: null,
  };
}

function outline(id, parentId, childIds, next_cursor = null) {
  const top = node(id, parentId, { depth: 0, child_count: childIds.length });
  return { nodes: [top, ...childIds.map((child) => node(child, id, { depth: 1 }))], next_cursor };
}

function stored(...replies) {
  const wiki = new StoredWiki();
  for (const reply of replies) {
    if (typeof reply === "string") wiki.noteDeletion(reply);
    else if (reply.sections) wiki.notePage(reply);
    else wiki.noteOutline(reply);
  }
  return wiki;
}

const ids = (nodes) => nodes?.map(({ id }) => id).join(" ");

test("a page's path makes the branches that lead to it, beside those that were read", () => {
  const wiki = stored(outline("root", null, ["b", "a"]), page("root/a/x/1"), page("root/c"));
  expect(ids(wiki.branch("root"))).toBe("root b a c");
  expect(wiki.branch("a")).toMatchObject([{ id: "a" }, { id: "x", child_count: 1 }]);
  expect(ids(wiki.branch("x"))).toBe("x 1");
  expect(ids(wiki.recentPages())).toBe("c 1");
});

test("a branch of which no child is known is not passed off as empty", () => {
  expect(stored(page("root/a", [], { child_count: 3 })).branch("a")).toBeUndefined();
});

test("a page that a later branch lacks leaves the tree and the list, until it is seen again", () => {
  const replies = [page("root/a/1"), outline("root", null, ["b"])];
  expect(ids(stored(...replies).branch("root"))).toBe("root b");
  expect(stored(...replies).recentPages()).toEqual([]);
  expect(stored(...replies).isDeleted("1")).toBe(false);
  const [found] = stored(...replies, outline("b", "root", ["a"])).recentPages();
  expect(ids(found.path)).toBe("root b a");
});

test("a branch in several batches lacks a page only once it is whole", () => {
  const first = [page("root/gone"), page("root/b"), outline("root", null, ["a"], "a")];
  expect(ids(stored(...first).recentPages())).toBe("b gone");
  const rest = { nodes: [node("b", "root", { depth: 1 })], next_cursor: null };
  expect(ids(stored(...first, rest).branch("root"))).toBe("root a b");
});

test("a deleted page is gone with all below it, also from its parent, until it is restored", () => {
  const parent = page("root/a", [
    section("x", "a", 1, { child_count: 1 }),
    section("1", "x", 2),
    section("y", "a", 1),
  ]);
  const replies = [parent, page("root/a/x/1"), "x"];
  const wiki = stored(...replies);
  expect(wiki.isDeleted("1")).toBe(true);
  expect(ids(wiki.page("a", parent).sections)).toBe("y");
  expect(ids(wiki.recentPages())).toBe("a");
  expect(stored(...replies, parent).isDeleted("1")).toBe(false);
});

test("a section opens with its own subsections, unless its own reply is as new", () => {
  const parent = page("root/a", [
    section("x", "a", 1, { child_count: 1, version: 2, body_md: "New" }),
    section("1", "x", 2),
    section("y", "a", 1),
  ]);
  const older = page("root/a/x", [], { body_md: "Old" });
  expect(stored(older, parent).page("x", older)).toMatchObject({
    node: { body_md: "New", path: [label("root"), label("a")] },
    sections: [{ id: "1", depth: 1 }],
  });
  const own = page("root/a/x", [], { version: 2, backlinks: [] });
  expect(stored(own, parent).page("x", own).node).toBe(own.node);
});

test("a page that was only listed as a link has no text to open", () => {
  const parent = page("root", [
    section("a", "root", 1, { child_count: 1, children: [label("x")] }),
  ]);
  expect(ids(stored(parent).page("a").node.children)).toBe("x");
  expect(stored(parent).page("x")).toBeUndefined();
});

test("replies from before and after a move may form a ring", () => {
  const wiki = stored(page("root/a/b"), outline("a", "b", ["b"]));
  expect(wiki.isDeleted("b")).toBe(false);
});

test("a section has Previous and Next from the page that it was read in, but none that is deleted", () => {
  const sections = [
    section("a", "doc", 1, { child_count: 1 }),
    section("a1", "a", 2),
    section("b", "doc", 1),
  ];
  const doc = { ...page("root/doc", sections), previous: label("root"), next: label("after") };
  function around(wiki, id) {
    const { previous, next } = wiki.page(id, undefined);
    return [previous?.id, next?.id];
  }
  expect(around(stored(doc), "a")).toEqual(["doc", "b"]);
  expect(around(stored(doc), "a1")).toEqual(["a", "b"]);
  expect(around(stored(doc), "b")).toEqual(["a", "after"]);
  expect(around(stored(doc, "after"), "b")).toEqual(["a", undefined]);
});
