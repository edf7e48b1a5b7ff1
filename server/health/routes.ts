import {sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Routes} from '../http/routes';

export const healthRoutes: Routes = (app, {db}) => {
  app.get(
    '/health',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Whether this process can reach the database',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return {status: 'ok' as const};
    },
  );
};
