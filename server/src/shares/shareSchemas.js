import { dateSchema, emailSchema, idSchema } from '@daymoon/domain';
import { z } from 'zod';

import { createRecordOutputSchema } from '../sync/recordOutputSchema.js';
import { MAX_ACTIVE_SHARES } from './planInvite.js';
import { SHARED_FIELDS } from './sharedView.js';

const detailLevelSchema = z.enum(['full', 'busy']);

export const shareSchema = z.object({
  id: z.string(),
  calendarId: z.string(),
  calendarName: z.string(),
  calendarColor: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  ownerEmail: z.string(),
  recipientId: z.string().nullable(),
  recipientName: z.string().nullable(),
  recipientEmail: z.string(),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked']),
  detailLevel: detailLevelSchema,
  requiresInviteCode: z.boolean(),
  inviteCode: z.string().nullish(),
  createdAt: z.string(),
  respondedAt: z.string().nullable(),
});

export const messageSchema = z.object({
  id: z.string(),
  kind: z.enum(['share_invite', 'share_update']),
  shareId: z.string(),
  createdAt: z.string(),
});

export const inviteSchema = {
  body: z.object({
    recipientEmail: emailSchema,
    calendarIds: z.array(idSchema).min(1).max(MAX_ACTIVE_SHARES),
    detailLevel: detailLevelSchema.default('full'),
  }),
  response: { 201: z.object({ shares: z.array(shareSchema) }) },
};

export const respondSchema = {
  params: z.object({ id: z.string() }),
  body: z.object({
    action: z.enum(['accept', 'decline', 'revoke']),
    inviteCode: z.string().trim().max(64).nullish(),
  }),
  response: { 200: z.object({ share: shareSchema }) },
};

function createSharedRecordSchema({ baseFields, detailFields }) {
  return createRecordOutputSchema([...baseFields, ...detailFields]);
}

export const sharedEventsSchema = {
  params: z.object({ calendarId: z.string() }),
  querystring: z.object({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    ownerId: z.string().optional(),
  }),
  response: {
    200: z.object({
      calendar: createSharedRecordSchema(SHARED_FIELDS.calendars),
      eventTypes: z.array(createSharedRecordSchema(SHARED_FIELDS.eventTypes)),
      events: z.array(createSharedRecordSchema(SHARED_FIELDS.events)),
      lastEventDate: z.string().nullable(),
    }),
  },
};
