import OAuth2Server from "@node-oauth/oauth2-server";

/** A 400 with one of OAuth's error codes, for those that the library has no class for. */
export function refusal(name: string, description: string): OAuth2Server.OAuthError {
  return new OAuth2Server.OAuthError(description, { name, code: 400 });
}
