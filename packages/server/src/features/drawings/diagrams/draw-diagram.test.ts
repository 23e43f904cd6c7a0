import { drawingsSchema } from "@aiwiki/protocol/drawings/model";
import { LIMITS } from "@aiwiki/protocol/limits";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Undrawable } from "../fault";
import { readDiagram } from "../mermaid/read-diagram";
import { drawDiagram } from "./draw-diagram";

function attempt(source) {
  try {
    return drawDiagram(source);
  } catch (error) {
    if (error instanceof Undrawable) return error.fault;
    throw error;
  }
}

test.each([
  ["graph TD; A[Start] -->|go| B{Sure?} -- no --> C((End))", "End|Start|Sure?|go|no"],
  ['flowchart LR\nsubgraph s [Edge]\na["x &lt; y<br>z"]\nend\ns -.-> b', "Edge|b|x < y|z"],
  [
    "---\ntitle: Plan\n---\n%%{init: {}}%%\ngraph LR\n%% hidden\nconstructor --> __proto__",
    "Plan|__proto__|constructor",
  ],
  [
    "sequenceDiagram\nparticipant A as App\nloop daily\nA->>B: Hi\nend\nNote over B: busy",
    /App.*B.*Hi.*busy/,
  ],
  ["stateDiagram-v2\n[*] --> Idle\nIdle --> Busy : start\nBusy --> [*]", "Busy|Idle|start"],
  ["stateDiagram\nA --> B %% hidden\nB --> C : 5%% %% hidden", "5%%|A|B|C"],
  ["sequenceDiagram\nActor ->> DB: **a and **b in C:\\node", "**a and **b in C:\\node|Actor|DB"],
  ["classDiagram\nclass Pet {\n+name\n+feed()\n}\nPet <|-- Cat", "+feed()|+name|Cat|Pet"],
  ["erDiagram\nWIKI ||--o{ NODE : holds\nNODE {\nuuid id PK\n}", /NODE.*PK.*WIKI.*holds.*id/],
])("%j shows its labels, inside its box", (source, labels) => {
  const { texts, box } = drawDiagram(source);
  expect(
    texts
      .map(({ text }) => text)
      .sort()
      .join("|"),
  ).toMatch(labels);
  for (const { x, y, width } of texts) {
    expect(x - width / 2).toBeGreaterThanOrEqual(box[0]);
    expect(x + width / 2).toBeLessThanOrEqual(box[0] + box[2]);
    expect(y).toSatisfy((at) => at > box[1] && at < box[1] + box[3]);
  }
});

test.each([
  ["A --> B --> C", "AB BC"],
  ["A & B --> C & D", "AC AD BC BD"],
  ["A-->B;B-.->A", "AB BA"],
  ["a-b --> ending", "a-bending"],
  ['A["x --> y"] ==> B', "x --> yB"],
])("the flowchart %j has the edges that it names", (statement, edges) => {
  const { diagram } = readDiagram(`graph TD\n${statement}`);
  expect(diagram.edges.map(({ from, to }) => from.label + to.label).join(" ")).toBe(edges);
});

test.each([
  ["TD", "y", 1],
  ["BT", "y", -1],
  ["LR", "x", 1],
  ["RL", "x", -1],
])("a flowchart runs %s", (direction, axis, sign) => {
  const [from, to] = drawDiagram(`graph ${direction}\nA --> B`).texts;
  expect(Math.sign(to[axis] - from[axis])).toBe(sign);
});

test.each([
  ['pie\n"a": 1', { reason: "unsupported" }],
  ["graph TD\nA --> B\nB --> [oops", { reason: "not_understood", line: 3 }],
  [
    `graph TD\n${Array.from({ length: LIMITS.diagramNodes + 1 }, (_, n) => `n${n}`).join("\n")}`,
    { reason: "too_large" },
  ],
])("says why it can't draw (%#)", (source, fault) => {
  expect(attempt(source)).toEqual(fault);
});

const STATEMENTS = {
  "graph LR":
    'A-->B|B-->A|A-->A|S-->A|A-->T|S-->T|S-->S|C[(x)]|D{{y}}|subgraph S|subgraph T|end|direction TB|style A fill:red|A[""]',
  sequenceDiagram:
    "A->>+B: x|B-->>-A: y|A->>A: z|loop l|alt a|else b|par|and|end|Note left of A: n|activate A|deactivate B|box X|autonumber",
  "stateDiagram-v2":
    "[*] --> A|A --> [*]|A --> B: x|state A {|state B {|}|--|state C <<fork>>|C --> A|note right of A: n",
  classDiagram:
    'A <\\-- B|A "1" *-- "n" A|class A {|+x int|}|namespace N {|class C~T~|<<enum>> A|note for A "n"',
  erDiagram: "A }o--o{ B : r|A }o..o{ A : s|A {|int a PK|}|C",
};

test("any mix of statements is drawn with finite numbers, or refused with a reason", () => {
  const sources = Object.entries(STATEMENTS).map(([opening, statements]) =>
    fc
      .array(fc.constantFrom(...statements.split("|")), { maxLength: 7 })
      .map((lines) => [opening, ...lines].join("\n").replaceAll("\\", "|")),
  );
  fc.assert(
    fc.property(fc.oneof(...sources), (source) => {
      const result = attempt(source);
      const part = drawingsSchema.shape["reason" in result ? "faults" : "figures"];
      expect(part.safeParse({ result }).error).toBeUndefined();
      expect(JSON.stringify(result)).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { seed: Number(process.env.FUZZ_SEED ?? 17), numRuns: Number(process.env.FUZZ_RUNS ?? 600) },
  );
});
