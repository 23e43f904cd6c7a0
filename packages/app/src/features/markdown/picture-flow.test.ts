import { presentBody } from "@aiwiki/protocol/presentation/present";
import { expect, test } from "vitest";
import { liftImages, runsOf } from "./picture-flow";

function sketch(span) {
  if (span.kind === "image") return `<${span.alt}>`;
  return span.spans ? `${span.kind}(${span.spans.map(sketch).join("")})` : (span.text ?? "/");
}

/** A paragraph's runs. A picture named "icon" stays in the text. */
function runs(markdown) {
  const [paragraph] = presentBody(markdown.replaceAll("(u)", "(https://x.test)"), {
    level: 1,
    origin: "https://wiki.test",
    audience: "members",
  });
  const spans = liftImages(paragraph.spans);
  return runsOf(spans, ({ alt }) => alt !== "icon").map(({ indexes }) =>
    indexes.map((index) => sketch(spans[index])).join(""),
  );
}

test.each([
  ["a ![p](u) b", ["a ", "<p>", " b"]],
  ["a ![icon](u) b", ["a <icon> b"]],
  ["[![p](u)](u) [![q](u)](u)\n![r](u)", ["link(<p>)link(<q>)<r>"]],
  ["![p](u)\\\n![q](u)\\\nb", ["<p>", "<q>", "b"]],
  ["*a ![p](u) b*", ["italic(a )", "<p>", "italic( b)"]],
  ["**[a *![p](u)*](u)** b", ["strong(link(a ))", "link(<p>)", " b"]],
])("%j is drawn as %j", (markdown, expected) => {
  expect(runs(markdown)).toEqual(expected);
});
