import { z } from 'zod';

import { defineOperation } from '../../http/operation.js';

export const healthOperations = {
  getHealth: defineOperation({
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    method: 'get',
    path: '/health',
    access: 'anonymous',
    response: z.object({ status: z.literal('ok') }),
    problems: ['database_unavailable'],
  }),
};
