import { displayNameSchema, emailSchema, passwordSchema } from '@daymoon/domain';
import { z } from 'zod';

/** A secret that is compared, not stored. A value of the wrong format is simply incorrect. */
export const secretSchema = z.string().min(1).max(512);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
  hasPassword: z.boolean(),
});

const sessionSchema = z.object({ token: z.string(), user: userSchema });
const sessionWithRecoveryCodeSchema = sessionSchema.extend({ recoveryCode: z.string() });

export const registerSchema = {
  body: z.object({ email: emailSchema, password: passwordSchema, displayName: displayNameSchema }),
  response: { 201: sessionWithRecoveryCodeSchema },
};

export const loginSchema = {
  body: z.object({ email: emailSchema, password: secretSchema }),
  response: { 200: sessionSchema },
};

export const recoverSchema = {
  body: z.object({ email: emailSchema, recoveryCode: secretSchema, password: passwordSchema }),
  response: { 200: sessionWithRecoveryCodeSchema },
};

export const socialLoginSchema = {
  body: z.object({
    provider: z.string().max(64),
    idToken: z.string().min(1).max(8192),
    nonce: secretSchema,
    displayName: z.string().nullish(),
  }),
  response: { 200: sessionSchema },
};

const providerSchema = z.object({
  id: z.string(),
  name: z.string(),
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  redirectUri: z.string(),
  responseType: z.string(),
  responseMode: z.string(),
  scopes: z.array(z.string()),
});

export const providerListSchema = { response: { 200: z.object({ providers: z.array(providerSchema) }) } };

const callbackValueSchema = z.string().max(8192).optional();

/** `user` is the JSON in which Apple sends the name, on the first sign-in only. */
export const callbackParametersSchema = z.object({
  id_token: callbackValueSchema,
  state: callbackValueSchema,
  user: callbackValueSchema,
  error: callbackValueSchema,
  error_description: callbackValueSchema,
});
