import * as v from 'valibot';

const email = v.pipe(v.string(), v.trim(), v.toLowerCase(), v.rfcEmail('account.invalid.email'));

export const resetSchema = v.object({ email });

export const signInSchema = v.object({
  email,
  password: v.pipe(v.string(), v.minLength(1, 'account.invalid.passwordMissing')),
});

export const signUpSchema = v.object({
  email,
  password: v.pipe(v.string(), v.minLength(8, 'account.invalid.passwordShort')),
});

export type Credentials = v.InferOutput<typeof signInSchema>;
