import type { Context } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { createRoute, type Route } from '../../http/route.js';
import { deviceOperations } from './deviceContract.js';
import { deleteDevice, registerDevice } from './devices.js';

function assertSameDevice(parameterName: string, value: string, headerDeviceId: string): void {
  if (value === headerDeviceId) return;
  throw new ProblemError('device_mismatch', `${parameterName}: differs from X-Device-Id`);
}

export function createDeviceRoutes(context: Context): Route[] {
  return [
    createRoute(deviceOperations.registerDevice, ({ deviceId, body }) => {
      assertSameDevice('body.deviceId', body.deviceId, deviceId);
      return registerDevice(context, body);
    }),
    createRoute(deviceOperations.deleteDevice, ({ deviceId, params }) => {
      assertSameDevice('path.id', params.id, deviceId);
      return deleteDevice(context, deviceId);
    }),
  ];
}
