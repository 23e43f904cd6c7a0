import { CallError } from "@aiwiki/client/call-error";

/** "ok", or the code with which the call was refused. */
export async function codeOf(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return "ok";
  } catch (error) {
    if (error instanceof CallError) return error.code;
    throw error;
  }
}
