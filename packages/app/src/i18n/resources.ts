import { pageStrings } from "../page/strings";
import { shellStrings } from "../shell/strings";
import { treeStrings } from "../tree/strings";
import { markdownStrings } from "../markdown/strings";
import { commonStrings } from "./common-strings";
import { errorStrings } from "./error-strings";

/** Every feature's strings, by namespace. */
export const namespaces = {
  common: commonStrings,
  errors: errorStrings,
  markdown: markdownStrings,
  page: pageStrings,
  shell: shellStrings,
  tree: treeStrings,
};

type English = { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]["en"] };

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: English;
  }
}
