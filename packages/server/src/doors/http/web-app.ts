import path from "node:path";
import { Router, static as serveStatic } from "express";

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // The app may be pointed at another server, and shows a remote image when the reader asks for it.
  "connect-src *",
  "img-src * data: blob:",
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ");

// Expo puts a hash of its content in the name of each file under these.
const HASHED = /^\/(?:_expo|assets)\//;
// No route of the app has a dot in it.
const FILE_NAME = /\.\w/;

/** Serves the app's web build. Every address that does not name a file is one of the app's routes. */
export function webApp(webDir: string): Router {
  const root = path.resolve(webDir);
  const router = Router();
  router.use((request, response, next) => {
    response.set({
      "X-Robots-Tag": "noindex",
      "Content-Security-Policy": CONTENT_SECURITY_POLICY,
      "X-Frame-Options": "DENY",
      "Referrer-Policy": "no-referrer",
      "Cache-Control": HASHED.test(request.path)
        ? "public, max-age=31536000, immutable"
        : "no-cache",
    });
    next();
  });
  router.use(serveStatic(root, { index: false, redirect: false, dotfiles: "allow" }));
  router.get("/{*route}", (request, response, next) => {
    if (HASHED.test(request.path) || FILE_NAME.test(request.path)) next();
    else response.sendFile("index.html", { root });
  });
  return router;
}
