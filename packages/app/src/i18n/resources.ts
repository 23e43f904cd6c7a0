import { crashStrings } from "../crash/strings";
import { exportStrings } from "../export/strings";
import { settingsStrings } from "../settings/strings";
import { editorStrings } from "../editor/strings";
import { feedStrings } from "../history/feed/strings";
import { historyStrings } from "../history/strings";
import { nodeActionStrings } from "../node-actions/strings";
import { searchStrings } from "../search/strings";
import { accountStrings } from "../account/strings";
import { connectionStrings } from "../connections/strings";
import { memberStrings } from "../members/strings";
import { wikiStrings } from "../wikis/strings";
import { pageStrings } from "../page/strings";
import { shellStrings } from "../shell/strings";
import { treeStrings } from "../tree/strings";
import { markdownStrings } from "../markdown/strings";
import { consentStrings } from "../consent/strings";
import { commonStrings } from "./common-strings";
import { errorStrings } from "./error-strings";

/** Every feature's strings, by namespace. */
export const namespaces = {
  crash: crashStrings,
  export: exportStrings,
  settings: settingsStrings,
  account: accountStrings,
  connections: connectionStrings,
  members: memberStrings,
  wikis: wikiStrings,
  common: commonStrings,
  consent: consentStrings,
  editor: editorStrings,
  errors: errorStrings,
  feed: feedStrings,
  history: historyStrings,
  markdown: markdownStrings,
  nodeActions: nodeActionStrings,
  page: pageStrings,
  search: searchStrings,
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
