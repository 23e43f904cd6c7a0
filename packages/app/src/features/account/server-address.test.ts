import { expect, test } from "vitest";
import { candidateOrigins, readInvitation } from "./server-address";

test.each([
  "wiki.example.com",
  "  wiki.example.com/ ",
  "Wiki.Example.COM",
  "HTTPS://wiki.example.com/",
  "https://wiki. example.com",
  "https://wiki.example.com:443/mcp",
  "wiki.example.com/sign-up?code=abc",
])("%j is the HTTPS address and never the plain one", (typed) => {
  expect(candidateOrigins(typed)).toEqual(["https://wiki.example.com"]);
});

test.each(["192.168.1.20:4280", "localhost:4280", "nas", "nas.local:4280", "[::1]:4280"])(
  "%s is on a private network, so plain HTTP is tried second",
  (host) => {
    expect(candidateOrigins(host)).toEqual([`https://${host}`, `http://${host}`]);
  },
);

test.each(["192.168.example.com", "172.32.0.1", "local.example.com"])(
  "%s only looks private",
  (host) => {
    expect(candidateOrigins(host)).toEqual([`https://${host}`]);
  },
);

test("plain HTTP is used anywhere once it is typed", () => {
  expect(candidateOrigins("http://wiki.example.com")).toEqual(["http://wiki.example.com"]);
});

test.each(["", "  ", "https://", "ftp://nas", "nas:port"])("%j is no address", (typed) => {
  expect(candidateOrigins(typed)).toEqual([]);
});

test.each([
  [" 3fa9 ", { code: "3fa9" }],
  ["http://nas:4280/sign-up?code=a%2Bb", { code: "a+b", server: "http://nas:4280" }],
  [
    "  Sign up     http://nas:4280/sign-up?code=3fa9\n",
    { code: "3fa9", server: "http://nas:4280" },
  ],
  ["nas:4280/sign-up?code=3fa9", { code: "3fa9" }],
])("the invitation in %j is read", (typed, invitation) => {
  expect(readInvitation(typed)).toEqual(invitation);
});
