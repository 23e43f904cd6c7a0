import { expect, test } from "vitest";
import { greeting } from "./greeting";

const server = { host: "127.0.0.1", port: 4280, signUpCode: "a&b c", database: "/data" };
const interfaces = {
  lo: [{ family: "IPv4", address: "127.0.0.1", internal: true }],
  docker0: [{ family: "IPv4", address: "172.17.0.1", internal: false }],
  en0: [
    { family: "IPv6", address: "fe80::1", internal: false },
    { family: "IPv4", address: "192.168.1.20", internal: false },
  ],
};

test("gives a ready sign-up link, and no address that is not listened on", () => {
  const text = greeting(server, interfaces);
  expect(text).toContain("http://127.0.0.1:4280/sign-up?code=a%26b%20c\n");
  expect(text).not.toContain("192.168");
});

test("on every network, gives the address that a phone uses", () => {
  expect(greeting({ ...server, host: "0.0.0.0" }, interfaces).match(/On a phone.*/g)).toEqual([
    "On a phone  http://192.168.1.20:4280",
  ]);
});

test("behind a proxy, links to the public address", () => {
  const text = greeting({ ...server, host: "::1", publicUrl: "https://wiki.example" }, interfaces);
  expect(text).toContain("https://wiki.example/sign-up?code=");
  expect(text).toContain("Listening   http://[::1]:4280");
});
