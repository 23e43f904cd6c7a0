import { z } from "zod";
import { LIMITS } from "./limits";
import { lineOfText } from "./text";

export const visibilitySchema = z.enum(["public", "team", "self_hosted"]);
export type Visibility = z.infer<typeof visibilitySchema>;

export const roleSchema = z.enum(["owner", "editor", "viewer"]);
export type Role = z.infer<typeof roleSchema>;

export const scopeSchema = z.enum(["read", "read_write"]);
export type Scope = z.infer<typeof scopeSchema>;

const { min, max } = LIMITS.slugCharacters;
export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    new RegExp(`^(?!-+$)[a-z0-9-]{${min},${max}}$`),
    `must be ${min} to ${max} of a-z, 0-9 and "-", with at least one letter or digit`,
  );

export const wikiSettingsSchema = z.strictObject({
  title: lineOfText(LIMITS.wikiTitleCharacters),
  slug: slugSchema,
  visibility: visibilitySchema,
});
export type WikiSettings = z.infer<typeof wikiSettingsSchema>;

export const wikiSchema = z.object({
  id: z.string(),
  slug: z.string(),
  title: z.string(),
  visibility: visibilitySchema,
  role: roleSchema,
  root_node_id: z.string(),
  revision: z.number(),
  last_change_at: z.string(),
  /** The revision of the latest erasure. A device drops what it stored before that. */
  erased_revision: z.number().default(0),
  /** How many pages the member's Review lists. */
  unchecked: z.number().default(0),
  /** Rises whenever the member's marks change. */
  mark_revision: z.number().default(0),
  /** Where others reach this server: the start of addresses, public links and the MCP endpoint. */
  origin: z.string(),
});
export type Wiki = z.infer<typeof wikiSchema>;

export const memberSchema = z.object({
  user_id: z.string(),
  handle: z.string(),
  display_name: z.string(),
  role: roleSchema,
  added_at: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const connectionSettingsSchema = z.strictObject({
  name: lineOfText(LIMITS.nameCharacters),
  scope: scopeSchema,
});
export type ConnectionSettings = z.infer<typeof connectionSettingsSchema>;

export const connectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  scope: scopeSchema,
  created_at: z.string(),
  last_used_at: z.string().nullable(),
  revoked_at: z.string().nullable(),
  /** The owner who made it, with whose ownership it ends. Null from before makers were recorded. */
  created_by: memberSchema.pick({ user_id: true, display_name: true }).nullable().default(null),
});
export type Connection = z.infer<typeof connectionSchema>;

/** What an owner is shown when an assistant asks to connect through OAuth. */
export const consentSchema = z.object({
  /** The client's own word, which nobody has checked. */
  client_name: z.string(),
  return_host: z.string(),
  /** Whether that host is the owner's own machine, where any program could be listening. */
  returns_to_device: z.boolean(),
  /** What the client asks for. */
  scope: scopeSchema,
  decline_url: z.string(),
});
export type Consent = z.infer<typeof consentSchema>;
