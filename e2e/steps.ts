import { endpoints } from "@aiwiki/protocol/endpoints";
import type { TestWiki } from "@aiwiki/server/testing/test-wiki";
import type { Locator, Page, Route } from "@playwright/test";

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole("button", { name, exact: true });
}

/** The topmost sheet. */
export function sheet(page: Page): Locator {
  return page.getByRole("dialog").last();
}

/** Text on the screen in front. Those under it stay in the document. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function chooseFromMenu(page: Page, title: string, item: string): Promise<void> {
  await button(page, `Actions for ${title}`).click();
  await page.getByRole("menuitem", { name: item }).click();
}

/** Lets the next write that the server accepts land, and loses its reply. */
export async function loseNextReply(page: Page, path: RegExp): Promise<void> {
  let lost = false;
  await page.route(path, async (route) => {
    const request = route.request();
    if (lost || request.method() === "GET" || request.postDataJSON()?.dry_run) {
      return route.fallback();
    }
    const response = await route.fetch();
    lost = response.ok();
    return lost ? route.abort() : route.fulfill({ response });
  });
}

/** Resolves to the next matching request, which waits until the test lets it go on. */
export function holdRequest(page: Page, url: RegExp): Promise<Route> {
  return new Promise((resolve) => void page.route(url, resolve, { times: 1 }));
}

/** Keeps the app from learning of changes to a wiki, as between two of its checks. */
export async function freezeChecks(page: Page, wiki: TestWiki): Promise<void> {
  const json = await wiki.owner.client.call(endpoints.readWiki, { wiki_id: wiki.id });
  await page.route(`**/api/wikis/${wiki.id}`, (route) =>
    route.request().method() === "GET" ? route.fulfill({ json }) : route.fallback(),
  );
}

export async function chooseFromWikiMenu(page: Page, item: string): Promise<void> {
  await page.getByRole("button", { name: "wiki menu" }).click();
  await page.getByRole("menuitem", { name: item }).click();
}
