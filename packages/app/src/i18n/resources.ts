import { shellStrings } from "../shell/strings";
import { commonStrings } from "./common-strings";
import { errorStrings } from "./error-strings";

/** Every feature's strings, by namespace. */
export const namespaces = {
  common: commonStrings,
  errors: errorStrings,
  shell: shellStrings,
};

type English = { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]["en"] };

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: English;
  }
}
