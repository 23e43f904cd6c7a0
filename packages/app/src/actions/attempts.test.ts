import { CallError } from "@aiwiki/client/call-error";
import { describe, expect, test } from "vitest";
import { Attempts, removing } from "./attempts";

const refusal = (code) => new CallError(code, code, null);

/** Keeps named things by request id, as the server does. `faults` says how each next call ends. */
function setUp(faults) {
  const things = [];
  const requests = new Map();
  let ids = 0;
  async function call(work) {
    const fault = faults.shift();
    if (fault === "request") throw refusal("unreachable");
    const result = work();
    if (fault === "reply") throw refusal("unreachable");
    return result;
  }
  const make = (name, id) =>
    call(() => {
      if (!requests.has(id)) requests.set(id, { name, index: things.push(name) - 1 });
      if (requests.get(id).name !== name) throw refusal("request_id_reused");
      return requests.get(id);
    });
  const amends = {
    renaming: ({ index }, name) => call(() => ({ index, name: (things[index] = name) })),
    replacing: ({ index }) => call(() => (things[index] = null)),
  };
  return { things, make, amends, attempts: new Attempts(() => String(ids++)) };
}

function sequences(choices, length) {
  if (length === 0) return [[]];
  return sequences(choices, length - 1).flatMap((rest) => choices.map((one) => [one, ...rest]));
}

describe.each(["renaming", "replacing"])("a creation that is amended by %s", (way) => {
  test("ends as one thing with the last input, whatever is lost and retyped", async () => {
    for (const faults of sequences(["request", "reply", "none"], 5)) {
      for (const typed of sequences(["a", "b", "c"], 4)) {
        const { things, make, amends, attempts } = setUp([...faults]);
        let input, made;
        for (let tries = 0; !made && tries < 10; tries++) {
          input = typed[tries] ?? input;
          made = await attempts.create(input, make, amends[way]).catch(() => null);
        }
        const outcome = { made: made?.name, things: things.filter(Boolean) };
        expect(outcome, `${faults} ${typed}`).toEqual({ made: input, things: [input] });
      }
    }
  });
});

test("an earlier input that never arrived is never made", async () => {
  const { things, make, amends, attempts } = setUp(["request"]);
  await expect(attempts.create("typo", make, amends.replacing)).rejects.toThrow("unreachable");
  await attempts.create("meant", make, amends.replacing);
  expect(things).toEqual(["meant"]);
});

test("a write keeps its request id for the same input, until it succeeds", async () => {
  const { things, make, attempts } = setUp(["reply"]);
  await expect(attempts.write("a", make)).rejects.toThrow("unreachable");
  await attempts.write("a", make);
  expect(things).toEqual(["a"]);
  await attempts.write("a", make);
  expect(things).toEqual(["a", "a"]);
});

test("a removal that finds nothing is done only after a lost reply", async () => {
  const { attempts } = setUp([]);
  const failing = (code) => removing(() => Promise.reject(refusal(code)));
  await expect(attempts.write(undefined, failing("not_found"))).rejects.toThrow("not_found");
  await expect(attempts.write(undefined, failing("timeout"))).rejects.toThrow("timeout");
  await expect(attempts.write(undefined, failing("not_found"))).resolves.toBeUndefined();
});
