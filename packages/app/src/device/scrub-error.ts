import { CallError } from "@aiwiki/client/call-error";

const FRAME = /^\s+at \S.*:\d+:\d+\)?$/;

/**
 * An error that is safe to send: its kind and where it was thrown. A message can quote a title, a
 * body or a token, so none is kept.
 */
export function scrub(thrown: unknown): Error {
  if (!(thrown instanceof Error))
    return Object.assign(new Error(`A thrown ${typeof thrown}`), { stack: "" });
  const name = /^[A-Z][A-Za-z]{0,40}Error$/.test(thrown.name) ? thrown.name : "Error";
  const safe = new Error(thrown instanceof CallError ? `${name} ${thrown.code}` : name);
  const stack = thrown.stack ?? "";
  // The message goes first, since its own lines could look like frames.
  const frames = stack
    .slice(stack.indexOf(thrown.message) + thrown.message.length)
    .split("\n")
    .slice(1)
    .filter((line) => FRAME.test(line));
  return Object.assign(safe, { name, stack: [safe.message, ...frames].join("\n") });
}

/** Refusals and lost connections are everyday events; anything else is a fault of ours. */
export function isFault(error: unknown): boolean {
  if (error instanceof CallError) return error.code === "internal";
  return !(error instanceof Error && ["AbortError", "CanceledError"].includes(error.name));
}
