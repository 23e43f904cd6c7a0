import { LIMITS } from "@aiwiki/protocol/limits";
import { storableText } from "@aiwiki/protocol/text";
import { sinceSchema } from "@aiwiki/protocol/times";
import { wholeNumber } from "@aiwiki/protocol/whole-number";

export const depth = wholeNumber(0, LIMITS.outlineDepth);

export const cursor = storableText.max(200).optional();

export const since = sinceSchema;
