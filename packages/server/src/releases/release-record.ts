import path from "node:path";
import { z } from "zod";

export const RELEASES_FOLDER = path.join(import.meta.dirname, "stored");

/** Fixed, so that replies that hold addresses can be compared. */
export const RECORDED_SERVER = {
  host: "127.0.0.1",
  port: 0,
  publicUrl: "https://wiki.example",
  openSignUp: false,
  preparesReviews: false,
};

export const RECORDED_OWNER = { handle: "Inês", password: "allotment-notes" };

/** What a release answered about the database that is stored beside this record. */
export const releaseRecordSchema = z.object({
  schema: z.array(z.string()),
  sign_up_code: z.string(),
  wiki_id: z.string(),
  /** Opens only the stored database. */
  agent_token: z.string(),
  /** What the owner's device and an assistant held, and when. 0.1.0 has no such record. */
  held: z
    .object({
      at: z.string(),
      session_token: z.string(),
      client_id: z.string(),
      access_token: z.string(),
      refresh_token: z.string(),
    })
    .optional(),
  /** The owner's GET requests, by path. */
  replies: z.record(z.string(), z.unknown()),
});
export type ReleaseRecord = z.infer<typeof releaseRecordSchema>;

export async function fetchReply(server: string, token: string, route: string): Promise<unknown> {
  const reply = await fetch(server + route, { headers: { Authorization: `Bearer ${token}` } });
  if (!reply.ok) throw new Error(`GET ${route} answered ${reply.status}`);
  return reply.json();
}
