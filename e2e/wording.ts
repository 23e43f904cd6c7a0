import { createRequire } from "node:module";
import type { Page } from "@playwright/test";
import type { Language } from "../packages/app/src/i18n/define-strings";
import type * as resources from "../packages/app/src/shell/namespaces";

// The app is a CommonJS package, whose named exports Playwright's loader can't import.
export const { namespaces }: typeof resources = createRequire(import.meta.url)(
  "../packages/app/src/shell/namespaces.ts",
);

function textsIn(strings: object | string): string[] {
  return typeof strings === "string" ? [strings] : Object.values(strings).flatMap(textsIn);
}

function textsOf(language: Language): string[] {
  return Object.values(namespaces).flatMap((strings) => textsIn(strings[language]));
}

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
}

/** What is shown or read out, less text to paste, which is set in the monospace face. */
function labelsOn(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.body.querySelectorAll("*")]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [
        ...["aria-label", "placeholder", "title"].flatMap(
          (name) => element.getAttribute(name) ?? [],
        ),
        ...(getComputedStyle(element).fontFamily.includes("Mono") ? [] : element.childNodes)
          .values()
          .flatMap((child) => (child instanceof Text ? [child.data] : [])),
      ]),
  );
}

/**
 * Labels that are one of our English strings, or hold a word that is neither in the language's
 * strings and dates nor in `given`. That finds raw keys and text that was never translated too.
 */
export async function foreignLabels(
  page: Page,
  language: Language,
  given: string[],
): Promise<string[]> {
  const own = textsOf(language);
  const today = new Date().toLocaleString(language, { dateStyle: "medium", timeStyle: "short" });
  const known = new Set([...own, today].flatMap((text) => wordsOf(text.replace(/{{.*?}}/g, " "))));
  const english = new Set(textsOf("en").filter((text) => !own.includes(text)));
  return (await labelsOn(page)).filter((label) => {
    const ours = given.reduce((rest, text) => rest.replaceAll(text, " "), label);
    return (
      english.has(label) || ours.includes("{{") || wordsOf(ours).some((word) => !known.has(word))
    );
  });
}

/** Text that runs out of its own box or past the window, outside what scrolls sideways on purpose. */
export function overflowingText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function scrollsSideways(element: Element | null): boolean {
      if (element === null) return false;
      return (
        getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement)
      );
    }
    return [...document.querySelectorAll(":not(.words) > .words, input")]
      .filter((element) => element.checkVisibility() && !scrollsSideways(element))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const spills =
          getComputedStyle(element).overflowX === "visible" &&
          element.scrollWidth > element.clientWidth + 1;
        return spills || left < 0 || right > innerWidth;
      })
      .map((element) => element.textContent);
  });
}
