import { accountStrings } from "@/features/account/strings";
import { attachmentStrings } from "@/features/attachments/strings";
import { checkStrings } from "@/features/check/strings";
import { connectionStrings } from "@/features/connections/strings";
import { consentStrings } from "@/features/consent/strings";
import { crashStrings } from "@/features/crash/strings";
import { draftStrings } from "@/features/drafts/strings";
import { attachStrings } from "@/features/editor/attach/strings";
import { editorStrings } from "@/features/editor/strings";
import { eraseStrings } from "@/features/erase/strings";
import { exportStrings } from "@/features/export/strings";
import { fileStrings } from "@/features/files/strings";
import { feedStrings } from "@/features/history/feed/strings";
import { historyStrings } from "@/features/history/strings";
import { markdownStrings } from "@/features/markdown/strings";
import { memberStrings } from "@/features/members/strings";
import { nodeActionStrings } from "@/features/node-actions/strings";
import { pageStrings } from "@/features/page/strings";
import { reviewStrings } from "@/features/review/strings";
import { searchStrings } from "@/features/search/strings";
import { settingsStrings } from "@/features/settings/strings";
import { treeStrings } from "@/features/tree/strings";
import { wikiStrings } from "@/features/wikis/strings";
import { commonStrings } from "@/i18n/common-strings";
import { errorStrings } from "@/i18n/error-strings";
import { screenStrings } from "@/i18n/screen-strings";

/** Every feature's strings, by namespace. */
export const namespaces = {
  account: accountStrings,
  attach: attachStrings,
  attachments: attachmentStrings,
  check: checkStrings,
  common: commonStrings,
  connections: connectionStrings,
  consent: consentStrings,
  crash: crashStrings,
  drafts: draftStrings,
  editor: editorStrings,
  erase: eraseStrings,
  errors: errorStrings,
  export: exportStrings,
  feed: feedStrings,
  files: fileStrings,
  history: historyStrings,
  markdown: markdownStrings,
  members: memberStrings,
  nodeActions: nodeActionStrings,
  page: pageStrings,
  review: reviewStrings,
  screens: screenStrings,
  search: searchStrings,
  settings: settingsStrings,
  tree: treeStrings,
  wikis: wikiStrings,
};

type English = { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]["en"] };

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: English;
  }
}
