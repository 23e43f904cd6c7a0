import { expect, test } from "vitest";
import { bringIntoView, bringTextIntoView } from "./into-view";

// Stand-ins for React Native's nodes. As there, a text within a text has no size.
function element(nodeName, [x, y, width, height], children, rest = {}) {
  const childNodes = children.map((child) =>
    typeof child === "string" ? { nodeType: 3, textContent: child, childNodes: [] } : child,
  );
  const node = {
    nodeType: 1,
    nodeName,
    childNodes,
    textContent: childNodes.map((child) => child.textContent).join(""),
    getBoundingClientRect: () => ({ x, y, width, height }),
    ...rest,
  };
  for (const child of childNodes) child.parentElement = node;
  return node;
}

function span(...children) {
  return element("RN:Text", [0, 0, 0, 0], children);
}

function scrollView(frame, [scrollWidth, scrollHeight], child) {
  return element("RN:ScrollView", frame, [child], {
    scrollWidth,
    scrollHeight,
    scrollLeft: 0,
    scrollTop: 0,
    scrollTo({ x, y }) {
      Object.assign(this, { scrollLeft: x, scrollTop: y });
    },
  });
}

function pageOf(block) {
  return scrollView([0, 100, 400, 700], [400, 9000], block);
}

test("a match far down and along a code block comes to the middle both ways", () => {
  const text = ["short\n".repeat(80) + "x".repeat(100), span("nee", span("dle")), "y".repeat(94)];
  const code = element("RN:Paragraph", [0, 1100, 1600, 2000], [...text, "\nend".repeat(19)]);
  const sideways = scrollView([0, 1100, 400, 2000], [1600, 2000], code);
  const block = element("RN:View", [0, 1100, 400, 2000], [sideways]);
  const page = pageOf(block);
  bringTextIntoView(block, (drawn) => drawn.indexOf("needle"));
  expect(sideways).toMatchObject({ scrollLeft: 800 - 200, scrollTop: 0 });
  expect(page).toMatchObject({ scrollLeft: 0, scrollTop: 1000 + 1600 - 350 });
});

test("paragraphs read as lines, and a match that is in view moves nothing", () => {
  const cells = ["one", "two"].map((text) => element("RN:Paragraph", [0, 300, 200, 20], [text]));
  const block = element("RN:View", [0, 300, 400, 20], cells);
  const page = pageOf(block);
  let read = "";
  bringTextIntoView(block, (drawn) => (read = drawn).indexOf("two"));
  expect(read.trim().split(/\n+/)).toEqual(["one", "two"]);
  expect(page.scrollTop).toBe(0);
});

test("a block comes to the top, and a mark in wrapped text to the middle", () => {
  const mark = span("1");
  const words = element(
    "RN:Paragraph",
    [0, 2100, 375, 1000],
    ["a".repeat(1500), mark, "b".repeat(499)],
  );
  const block = element("RN:View", [0, 2100, 400, 1000], [words]);
  const page = pageOf(block);
  bringIntoView(block);
  expect(page.scrollTop).toBe(2000);
  page.scrollTop = 0;
  bringIntoView(mark);
  expect(page.scrollTop).toBe(2000 + 750 - 350);
});
