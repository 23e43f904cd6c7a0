import { querySchema } from "@aiwiki/protocol/search";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { searchIn } from "../../testing/search-in";
import { serverForFile } from "../../testing/server-for-file";
import { createTestWiki } from "../../testing/test-wiki";

const server = await serverForFile();
const seed = Number(process.env["SEED"] ?? 4);
const runs = Number(process.env["RUNS"] ?? 1);

const WORDS = ["the", "who", "policy", "Políticas", "getUser", "c++", "备份", "猫", "🚀", "ﷺ", "İ"];
const SIGNS = [...'""“”\'\\&|!():*<>-+#%_,{}?.\0\u0301\u200D', "<->", " ", " ", " ", " "];

test("no query causes a 500, and every range lies in its text", async () => {
  const wiki = await createTestWiki(server);
  await wiki.add(WORDS.join(" "), { body_md: `${WORDS.join(", ")}.\n\n`.repeat(9) });
  await wiki.add("Signs", { body_md: WORDS.map((word, at) => word + SIGNS[at]).join("") });
  const piece = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...WORDS) },
    { weight: 6, arbitrary: fc.constantFrom(...SIGNS) },
    { weight: 2, arbitrary: fc.string({ unit: "binary", maxLength: 5 }) },
    { weight: 1, arbitrary: fc.stringMatching(/^[a-zA-Z]{4,9}$/) },
  );
  const queries = fc.array(piece, { maxLength: 50, size: "medium" }).map((all) => all.join(""));
  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      if (!querySchema.safeParse(query).success) {
        await expect(searchIn(wiki, query)).rejects.toMatchObject({ status: 400 });
        return;
      }
      for (const { snippet } of (await searchIn(wiki, query)).results) {
        const offsets = [0, ...snippet.ranges.flat(), snippet.text.length];
        expect(offsets).toEqual(offsets.toSorted((one, other) => one - other));
        expect(snippet.text.isWellFormed()).toBe(true);
      }
    }),
    { seed, numRuns: 300 * runs },
  );
});

test("any word of a node finds it", async () => {
  const wiki = await createTestWiki(server);
  const anyLetter = fc
    .integer({ min: 0x41, max: 0xffdc })
    .map((code) => String.fromCharCode(code))
    .filter(
      (letter) =>
        /[\p{Lu}\p{Ll}\p{Lo}]/u.test(letter) && /^[\p{L}\p{M}]+$/u.test(letter.normalize("NFKD")),
    );
  const word = fc.oneof(
    fc.constantFrom("the", "who", "de", "não", "IT", "c++", "42", "HTTPServer2"),
    fc.stringMatching(/^[a-zA-Z0-9]{2,80}$/),
    fc.stringMatching(/^[a-záãçéñóüÁÑßø]{2,12}$/),
    fc.stringMatching(/^[а-яА-Яα-ωΣ]{2,12}$/),
    fc
      .string({ unit: anyLetter, minLength: 2, maxLength: 6 })
      .filter((text) => querySchema.safeParse(text).success),
  );
  const gap = fc.constantFrom(" ", ", ", "/", "-", ".", "\n", "\n\n- ", " (", "—", "=");
  const text = fc.array(fc.tuple(word, gap), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(word, text, async (title, body) => {
      const id = await wiki.add(title, {
        body_md: body
          .flat()
          .join("")
          .replace(/^(\d+)\./gm, "$1,"),
      });
      for (const query of [title, ...body.map(([each]) => each)]) {
        const { results, corrections } = await searchIn(wiki, query);
        expect(results).toContainEqual(expect.objectContaining({ id, partial: false }));
        expect(corrections).toEqual([]);
      }
      await wiki.change({ op: "delete", node_id: id, expected_version: 1 });
    }),
    { seed, numRuns: 60 * runs, endOnFailure: true },
  );
});
