import { z } from "zod";
import { LIMITS } from "./limits";
import { lineOfText, storableText } from "./text";

const { handleCharacters, passwordCharacters } = LIMITS;

/** People often type a handle with the @ that they see elsewhere. */
export const handleSchema = z
  .string()
  .trim()
  .overwrite((handle) => handle.replace(/^@/, ""))
  .pipe(lineOfText(handleCharacters.max, handleCharacters.min));

const passwordRule = `must be ${passwordCharacters.min} to ${passwordCharacters.max} characters`;
const givenPasswordSchema = storableText.max(passwordCharacters.max, passwordRule);
export const newPasswordSchema = givenPasswordSchema.min(passwordCharacters.min, passwordRule);

export const signInSchema = z.strictObject({ handle: handleSchema, password: givenPasswordSchema });

export const signUpSchema = z.strictObject({
  handle: handleSchema,
  password: newPasswordSchema,
  code: storableText.trim().max(200).optional(),
  display_name: lineOfText(LIMITS.nameCharacters).optional(),
});

export const passwordChangeSchema = z.strictObject({
  password: givenPasswordSchema,
  new_password: newPasswordSchema,
});

export const userSchema = z.object({
  id: z.string(),
  handle: z.string(),
  display_name: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
