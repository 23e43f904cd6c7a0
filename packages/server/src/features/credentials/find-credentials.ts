import type { Credential } from "@aiwiki/protocol/review";
import { rules } from "@secretlint/secretlint-rule-preset-recommend";
import type {
  SecretLintRuleContext,
  SecretLintRuleReportDescriptor,
  SecretLintSourceCode,
} from "@secretlint/types";
import { defineJob } from "../../support/workers/jobs";

// The rules run without secretlint's engine, which keeps a record of every run for good, and lets
// a comment in the text turn them off.

const OUR_TOKEN = /aiwiki_[a-z]{4,7}_[\w-]{43}/g;
// Every credential that the rules know, but for a private key, lies on one line and is this long.
const LONG_WORD = /\S{20}/;

let reports: (SecretLintRuleReportDescriptor & { kind: string })[] = [];

function contextFor(kind: string): SecretLintRuleContext {
  return {
    sharedOptions: {},
    createTranslator: () => (messageId, data) => ({
      message: "",
      messageId: String(messageId),
      data,
    }),
    report: (report) => reports.push({ ...report, kind }),
    ignore() {},
  };
}

const scanners = rules
  .filter(({ meta }) => meta.type === "scanner")
  .map((rule) => rule.create(contextFor(rule.meta.id.replace(/^.*-rule-/, "")), {}));

function noPositions(): never {
  throw new Error("Credentials are found by offset alone");
}

function sourceOf(content: string): SecretLintSourceCode {
  return {
    content,
    contentType: "text",
    hasBOM: false,
    ext: ".md",
    filePath: "page.md",
    physicalFilePath: undefined,
    getFilePath: () => "page.md",
    getPhysicalFilePath: () => undefined,
    locationToRange: noPositions,
    rangeToLocation: noPositions,
    positionToIndex: noPositions,
    indexToPosition: noPositions,
  };
}

/** What in a text is shaped like a key, a token or an address with a password, each once. */
export function findCredentials(text: string): Credential[] {
  const content = text.includes("PRIVATE KEY")
    ? text
    : text
        .split("\n")
        .filter((line) => LONG_WORD.test(line))
        .join("\n");
  if (content === "") return [];
  const source = sourceOf(content);
  for (const scanner of scanners) void scanner.file?.(source);
  const kinds = new Map((content.match(OUR_TOKEN) ?? []).map((token) => [token, "aiwiki"]));
  for (const { kind, range, message } of reports) {
    // The rule for AWS gives a range that is off, and the key itself as its message's data.
    const quoted = Object.values<unknown>(message.data ?? {}).map(String);
    const exact = quoted.find(
      (each) => each.length === range[1] - range[0] && content.includes(each),
    );
    kinds.set(exact ?? content.slice(...range), kind);
  }
  reports = [];
  return [...kinds].map(([found, kind]) => ({ kind, text: found }));
}

export const findCredentialsJob = defineJob(
  "find credentials",
  findCredentials,
  (text) => text.length / 4,
);
