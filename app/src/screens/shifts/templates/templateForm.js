import {
  breakMinutesSchema,
  createTextInputSchema,
  getTemplateDurationMinutes,
  nameSchema,
  shiftTemplateSchema,
} from '@daymoon/domain';
import { z } from 'zod';

export const NEW_TEMPLATE = {
  label: '',
  startTime: '09:00',
  endTime: '17:00',
  breakMinutes: 30,
  color: null,
};

export const templateFormSchema = shiftTemplateSchema
  .pick({ startTime: true, endTime: true, color: true, calendarId: true })
  .extend({
    label: createTextInputSchema(nameSchema),
    breakMinutes: z.string().trim().regex(/^\d*$/).transform(Number).pipe(breakMinutesSchema),
  })
  .refine((template) => template.breakMinutes < getTemplateDurationMinutes(template), {
    path: ['breakMinutes'],
  });

export function toTemplateFormValues({ label, startTime, endTime, breakMinutes, color, calendarId }) {
  return { label, startTime, endTime, breakMinutes: String(breakMinutes), color, calendarId };
}
