import * as v from 'valibot';

/** The ways in to an account, as Auth last reported them. */
export const signInDetailsSchema = v.object({
  email: v.nullable(v.string()),
  emailVerified: v.boolean(),
  hasPassword: v.boolean(),
  hasApple: v.boolean(),
});

export type SignInDetails = v.InferOutput<typeof signInDetailsSchema>;

/**
 * Firebase drops the password of an unconfirmed address when Apple signs in with it, and leaves no
 * trace of having done so. Nobody signs up by typing an address that Apple made to hide theirs.
 */
export const mayHaveLostPassword = ({ email, hasPassword }: SignInDetails) =>
  !hasPassword && email !== null && !email.endsWith('@privaterelay.appleid.com');
