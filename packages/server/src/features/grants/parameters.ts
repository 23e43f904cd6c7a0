import { WikiError } from "@aiwiki/protocol/errors";

/** A query or form as OAuth reads it: an empty parameter was left out, and none may be repeated. */
export function parametersOf(encoded: string): Record<string, string> {
  const entries = [...new URLSearchParams(encoded)].filter(([, value]) => value !== "");
  const parameters = Object.fromEntries(entries);
  if (entries.some(([name, value]) => parameters[name] !== value))
    throw new WikiError("invalid_input", "A parameter is given twice, with different values.");
  return parameters;
}
