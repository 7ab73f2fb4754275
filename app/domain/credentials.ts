import { z } from 'zod/v3';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z.string().trim().toLowerCase().email('email');

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, 'tooLong');
const currentPasswordSchema = passwordSchema.min(1, 'required');
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short');

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const passwordResetSchema = z.object({ email: emailSchema });

export const passwordCodeSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'resetCode'),
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});
