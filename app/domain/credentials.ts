import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email('email'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required'),
});

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, 'password_too_short'),
});

export type Credentials = z.infer<typeof signInSchema>;
