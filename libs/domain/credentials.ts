import * as z from 'zod/mini';

const email = z.pipe(z.string().check(z.trim(), z.toLowerCase()), z.email('account.invalid.email'));

export const resetSchema = z.object({ email });

export const signInSchema = z.object({
  email,
  password: z.string().check(z.minLength(1, 'account.invalid.passwordMissing')),
});

export const signUpSchema = z.object({
  email,
  password: z.string().check(z.minLength(8, 'account.invalid.passwordShort')),
});

export type Credentials = z.infer<typeof signInSchema>;
