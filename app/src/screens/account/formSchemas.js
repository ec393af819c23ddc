import { createTextInputSchema, displayNameSchema, emailSchema, passwordSchema } from '@daymoon/domain';
import { z } from 'zod';

const requiredTextSchema = z.string().min(1);

export const nameFormSchema = z.object({ displayName: createTextInputSchema(displayNameSchema) });

export const passwordFormSchema = z.object({
  currentPassword: requiredTextSchema,
  newPassword: passwordSchema,
});

export const CREDENTIALS_SCHEMAS_BY_MODE = {
  signIn: z.object({ email: emailSchema, password: requiredTextSchema }),
  register: nameFormSchema.extend({ email: emailSchema, password: passwordSchema }),
  recover: z.object({ email: emailSchema, recoveryCode: requiredTextSchema, password: passwordSchema }),
};
