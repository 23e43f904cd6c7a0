import { pino, type Logger } from "pino";

/** Logs to stdout. That can be a file on a full disk, where a line is dropped and the server goes on. */
export function createLogger(): Logger {
  return pino(process.stdout.on("error", () => {}));
}
