import { endpoints } from "@aiwiki/protocol/endpoints";
import { changePassword } from "../../features/accounts/passwords";
import { signIn, signOut } from "../../features/accounts/sessions";
import { signUp, signUpLink } from "../../features/accounts/sign-up";
import { pingDatabase } from "../../database/connect";
import { addressOf } from "../http/context";
import { VERSION } from "../../support/version";
import { callerRoute, openRoute, type Route } from "./route";

export const accountRoutes: Route[] = [
  openRoute(endpoints.health, async ({ db, context }) => {
    await pingDatabase(db);
    return { name: "aiwiki" as const, version: VERSION, open_sign_up: context.signUp.isOpen };
  }),
  openRoute(endpoints.signUp, ({ db, context, input, request }) =>
    signUp(db, context.signUp, input, addressOf(request)),
  ),
  openRoute(endpoints.signIn, ({ db, input, request }) => signIn(db, input, addressOf(request))),
  callerRoute(endpoints.signOut, async ({ db, caller }) => {
    await signOut(db, caller);
    return {};
  }),
  callerRoute(endpoints.changePassword, async ({ db, caller, input }) => {
    await changePassword(db, caller, input.password, input.new_password);
    return {};
  }),
  callerRoute(endpoints.signUpLink, async ({ caller, context, origin }) => ({
    url: signUpLink(caller, context.signUp, origin),
  })),
];
