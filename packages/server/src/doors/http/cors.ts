import type { RequestHandler } from "express";

/** Any origin may call: authority lies in a token that the page must hold, never in a cookie. */
export const allowAnyOrigin: RequestHandler = (request, response, next) => {
  response.setHeader("Access-Control-Allow-Origin", "*");
  // The challenge is how a client in a browser finds out where to sign in.
  response.setHeader(
    "Access-Control-Expose-Headers",
    "WWW-Authenticate, Retry-After, Content-Disposition, Content-Range",
  );
  response.setHeader("Cache-Control", "no-store");
  if (request.method !== "OPTIONS") return next();
  response.set({
    "Access-Control-Allow-Methods": "GET, POST, PATCH, DELETE",
    // Each revision of MCP adds headers of its own, and a wildcard would not cover Authorization.
    "Access-Control-Allow-Headers":
      request.get("Access-Control-Request-Headers") ?? "Authorization, Content-Type",
    "Access-Control-Max-Age": "7200",
  });
  response.status(204).end();
};
