import type { Place } from "@aiwiki/protocol/presentation/places";
import { type RefObject, useEffect, useState } from "react";
import type { View } from "react-native";

const LOOK_EVERY_MS = 100;
/** A heading is being read once it is this near the top. */
const READING_LINE = 120;

/** Headings within a closed fold are not drawn, so they are told by their text and not by their count. */
function anchorInView(scroll: Element, contents: readonly Place[]): string | undefined {
  const line = scroll.getBoundingClientRect().top + READING_LINE;
  const names = contents.map(({ level, text }) => `H${level} ${text.trim()}`);
  let passed = -1;
  for (const heading of scroll.querySelectorAll("h2, h3, h4, h5, h6")) {
    if (heading.getBoundingClientRect().top > line) break;
    const name = `${heading.tagName} ${heading.textContent.trim()}`;
    passed = Math.max(passed, names.indexOf(name, passed + 1));
  }
  return contents[passed]?.anchor;
}

export function useHeadingInView(
  list: RefObject<View | null>,
  contents: readonly Place[],
): string | undefined {
  const [anchor, setAnchor] = useState<string>();
  useEffect(() => {
    const element: unknown = list.current;
    const scroll =
      element instanceof Element && element.closest("[role=main]")?.querySelector(".reading");
    if (!scroll || contents.length === 0) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const lookSoon = (): void => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setAnchor(anchorInView(scroll, contents));
      }, LOOK_EVERY_MS);
    };
    lookSoon();
    scroll.addEventListener("scroll", lookSoon);
    return () => {
      clearTimeout(timer);
      scroll.removeEventListener("scroll", lookSoon);
    };
  }, [list, contents]);
  useEffect(() => {
    const element: unknown = list.current;
    if (anchor === undefined || !(element instanceof Element)) return;
    element.querySelector("[aria-current]")?.scrollIntoView({ block: "nearest" });
  }, [list, anchor]);
  return anchor;
}
