import { displayNameSchema, passwordSchema } from '@daymoon/domain';
import { z } from 'zod';

import { secretSchema, userSchema } from '../auth/authSchemas.js';
import { shareSchema } from '../shares/shareSchemas.js';
import { versionedDataFields } from '../sync/syncSchemas.js';

export const updateAccountSchema = {
  body: z.object({ displayName: displayNameSchema }),
  response: { 200: z.object({ user: userSchema }) },
};

export const changePasswordSchema = {
  body: z.object({ currentPassword: secretSchema, newPassword: passwordSchema }),
};

export const exportSchema = {
  response: {
    200: z.object({
      exportedAt: z.string(),
      user: userSchema,
      socialIdentity: z.object({ provider: z.string(), subject: z.string() }).nullable(),
      sessions: z.array(z.object({ createdAt: z.string(), lastUsedAt: z.string() })),
      shares: z.array(shareSchema.omit({ inviteCode: true })),
      ...versionedDataFields,
    }),
  },
};
