import { once } from "node:events";
import { createServer } from "node:http";
import { createWikiClient } from "@aiwiki/client/wiki-client";
import { endpoints } from "@aiwiki/protocol/endpoints";
import { startTestServer } from "@aiwiki/server/testing/test-server";
import { createTestWiki, TEST_PASSWORD } from "@aiwiki/server/testing/test-wiki";
import { expect } from "@playwright/test";
import { expectAccessible, pageOf, test } from "./fixtures";
import { button, loseNextReply } from "./steps";

async function submit(page, action, handle, password = TEST_PASSWORD) {
  await page.getByLabel("Handle").fill(handle);
  await page.getByLabel("Password").fill(password);
  await button(page, action).click();
}

async function chooseCustom(page, address) {
  await page.getByRole("radio", { name: "Custom URL" }).click();
  await page.getByLabel("Server URL").fill(address);
}

test.describe("signed out", () => {
  test.use({ signedIn: false });

  test("a wrong password is reported, and the right one outlasts a reload", async ({
    page,
    owner,
  }) => {
    await page.goto("/");
    await submit(page, "Sign in", owner.user.handle, "not the password");
    await expect(page.getByRole("alert")).toHaveText("The handle or password is wrong.");
    await expectAccessible(page);

    await submit(page, "Sign in", ` @${owner.user.handle.toUpperCase()} `);
    await expect(button(page, "Create your first wiki")).toBeVisible();
    await page.reload();
    await expect(button(page, "Create your first wiki")).toBeVisible();
  });

  test("an address that is not our server is not reachable, and gets no password", async ({
    page,
  }) => {
    const asked = [];
    const stranger = createServer((request, response) => {
      asked.push(`${request.method} ${request.url}`);
      response.setHeader("Access-Control-Allow-Origin", "*").end('{"status":"ok"}');
    }).listen(0, "127.0.0.1");
    await once(stranger, "listening");
    const address = `127.0.0.1:${stranger.address().port}`;
    await page.goto("/sign-in");
    await chooseCustom(page, address);
    await submit(page, "Sign in", "ana");
    await expect(page.getByRole("alert")).toHaveText("Server not reachable");
    expect(asked).toEqual(["GET /health"]);

    stranger.close().closeAllConnections();
    await page.getByLabel("Server URL").fill(`http://${address}`);
    await expect(page.getByRole("alert")).toBeHidden();
    await button(page, "Sign in").click();
    await expect(page.getByRole("alert")).toHaveText("Server not reachable");
  });

  test("a custom address works as people type it, and alone gets the token", async ({ page }) => {
    const other = await startTestServer();
    const tokenOrigins = new Set();
    page.on("request", (request) => {
      if (request.headers().authorization) tokenOrigins.add(new URL(request.url()).origin);
    });
    try {
      const { owner } = await createTestWiki(other, { title: "Elsewhere" });
      await page.goto("/sign-in");
      await chooseCustom(page, ` 127.0.0.1:${other.port}/ `);
      await submit(page, "Sign in", owner.user.handle);
      await expect(page.getByText("Elsewhere")).toBeVisible();
      await page.reload();
      await expect(page.getByText("Elsewhere")).toBeVisible();
      expect([...tokenOrigins]).toEqual([other.url]);
    } finally {
      await other.close();
    }
  });

  test("Create account explains each refusal, and takes a pasted link", async ({
    page,
    server,
    owner,
  }) => {
    await page.goto("/sign-in");
    await button(page, "Create an account").click();
    await submit(page, "Create account", "a", "short");
    await expect(page.getByRole("alert")).toHaveText([
      "Use 2 to 64 characters.",
      "Use 8 to 200 characters.",
    ]);
    await expectAccessible(page);

    // With the account's own password, this would count as a repeat and sign in.
    await submit(page, "Create account", owner.user.handle, "someone else's password");
    await expect(page.getByRole("alert")).toContainText("The sign-up code is wrong");
    await page
      .getByLabel("Sign-up link or code")
      .fill(`${server.url}/sign-up?code=${server.signUpCode}`);
    await button(page, "Create account").click();
    await expect(page.getByRole("alert")).toContainText("That handle is taken");
    await submit(page, "Create account", `${owner.user.handle}-2`);
    await expect(button(page, "Create your first wiki")).toBeVisible();
  });

  test("a link with an outdated code asks for the present one", async ({ page, server, owner }) => {
    await page.goto("/sign-up?code=outdated");
    await submit(page, "Create account", `${owner.user.handle}-2`);
    await expect(page.getByRole("alert")).toContainText("The sign-up code is wrong");
    await page.getByLabel("Sign-up link or code").fill(server.signUpCode);
    await button(page, "Create account").click();
    await expect(button(page, "Create your first wiki")).toBeVisible();
  });

  test("a sign-up link opens on its own server, and keeps its code past Sign in", async ({
    page,
    server,
    owner,
  }) => {
    await page.addInitScript(() => localStorage.setItem("last-server", "http://127.0.0.1:1"));
    await page.goto(`/sign-up?code=${server.signUpCode}`);
    await expect(page.getByRole("radio", { name: "Hosted" })).toBeChecked();
    await page.getByLabel("Handle").fill(`${owner.user.handle}-2`);
    await button(page, "I already have an account").click();
    await button(page, "Create an account").click();
    await page.getByLabel("Password").fill(TEST_PASSWORD);
    await button(page, "Create account").click();
    await expect(button(page, "Create your first wiki")).toBeVisible();
  });

  for (const password of ["the first choice", "a second thought"]) {
    test(`after a lost reply, Create account ends with "${password}"`, async ({
      page,
      server,
      owner,
    }) => {
      const handle = `${owner.user.handle}-2`;
      await page.goto(`/sign-up?code=${server.signUpCode}`);
      await loseNextReply(page, new RegExp(`${endpoints.signUp.path}$`));
      await submit(page, "Create account", handle, "the first choice");
      await expect(page.getByRole("alert")).toHaveText("Server not reachable");
      await submit(page, "Create account", handle, password);
      await expect(button(page, "Create your first wiki")).toBeVisible();
      const session = await createWikiClient({ server: server.url }).call(endpoints.signIn, {
        handle,
        password,
      });
      expect(session.user.handle).toBe(handle);
    });
  }

  test("Retry signs in with what the form holds then", async ({ page, owner }) => {
    await page.goto("/sign-in");
    await page.route(
      new RegExp(`${endpoints.signIn.path}$`),
      (route) => route.fulfill({ status: 502 }),
      { times: 1 },
    );
    await submit(page, "Sign in", owner.user.handle, "a slip of the finger");
    await expect(button(page, "Retry")).toBeVisible();
    await page.getByLabel("Password").fill(TEST_PASSWORD);
    await button(page, "Retry").click();
    await expect(button(page, "Create your first wiki")).toBeVisible();
  });

  test("the lock says how long it lasts", async ({ page, server, owner }) => {
    const guess = { handle: owner.user.handle, password: "a wrong guess" };
    const client = createWikiClient({ server: server.url });
    for (let tries = 0; tries < 10; tries++) {
      await expect(client.call(endpoints.signIn, guess)).rejects.toThrow(/wrong/);
    }
    await page.goto("/sign-in");
    await submit(page, "Sign in", guess.handle, guess.password);
    await expect(page.getByRole("alert")).toContainText(/[45] minutes/);
  });

  test("a call that times out shows a spinner, then a toast with Retry", async ({
    page,
    server,
  }) => {
    Object.assign(server.switches, { anyHandleSignsIn: true, timeout: true });
    await page.goto("/sign-in");
    await submit(page, "Sign in", "anyone", "anything");
    await expect(button(page, "Sign in")).toHaveAttribute("aria-busy", "true");
    await expect(page.getByRole("alert")).toContainText("took too long", { timeout: 60_000 });
    server.switches.timeout = false;
    await button(page, "Retry").click();
    await expect(button(page, "Create your first wiki")).toBeVisible();
  });
});

test("a 401 clears the token and leads to Sign in, then back", async ({ page, server, wiki }) => {
  await page.goto(pageOf(wiki, await wiki.add("Roadmap", { body_md: "Ship in March." })));
  await expect(page.getByText("Ship in March.")).toBeVisible();
  server.switches.unauthorized = true;
  await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(wiki.owner.token);

  server.switches.unauthorized = false;
  await submit(page, "Sign in", wiki.owner.user.handle);
  await expect(page.getByText("Ship in March.")).toBeVisible();
});
