import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';
import { deviceIdSchema } from '../../http/route.js';

const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

const deviceRegistrationSchema = z
  .object({
    deviceId: deviceIdSchema,
    pushToken: z
      .string()
      .regex(/^[\x21-\x7e]{1,1024}$/)
      .nullable(),
    pushPlatform: z.enum(PUSH_PLATFORMS).nullish().describe('Tells the gateway APNs from FCM'),
    digestEnabled: z.boolean(),
    locale: z.literal('ar'),
  })
  .meta({ id: 'DeviceRegistration' });

const deviceSchema = z
  .object({ ...deviceRegistrationSchema.shape, createdAt: z.iso.datetime() })
  .meta({ id: 'Device' });

export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
export type Device = z.infer<typeof deviceSchema>;

export const deviceOperations = {
  registerDevice: defineOperation({
    operationId: 'registerDevice',
    summary: 'Create or update the device',
    method: 'post',
    path: '/devices',
    access: 'device',
    body: deviceRegistrationSchema,
    response: deviceSchema,
    problems: ['device_mismatch'],
  }),
  deleteDevice: defineOperation({
    operationId: 'deleteDevice',
    summary: 'Delete the device with its watches, alerts and push token',
    method: 'delete',
    path: '/devices/{id}/watches',
    access: 'device',
    params: z.object({ id: deviceIdSchema }),
    problems: ['device_mismatch'],
  }),
};
