import { storableText } from "@aiwiki/protocol/text";
import { sinceSchema } from "@aiwiki/protocol/times";

export const cursor = storableText.max(200).optional();

export const since = sinceSchema;
