import { createContext } from "react";

/** While a form is being sent, its fields and choices take no change, which would be dropped. */
export const FormPending = createContext(false);
