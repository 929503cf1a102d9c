import {z} from 'zod';
import type {Goal} from '../entities';
import {INVALID_VALUE, timestampSchema, withReason} from '../fieldSchemas';
import {goalSchema} from '../recordSchemas';

const recordListSchema = z.custom<unknown[]>(Array.isArray, INVALID_VALUE);

/** Records are parsed one by one afterwards, so that an error can name its own. */
export const documentSchema = z.object({
  // The year is bounded so that it has four digits in every time zone.
  exportedAt: timestampSchema.regex(/^[12]/, withReason('invalidDate')),
  settings: z.record(z.string(), z.unknown(), INVALID_VALUE),
  categories: recordListSchema,
  goals: recordListSchema,
  assets: recordListSchema,
  directions: recordListSchema,
  movements: recordListSchema,
});

/** Only "archived" is stored: the other two follow from the goal's movements. */
export const goalRecordSchema = goalSchema
  .omit({archived: true})
  .extend({status: z.enum(['active', 'reached', 'archived'], INVALID_VALUE)})
  .transform(({status, ...fields}): Goal => ({
    ...fields,
    archived: status === 'archived',
  }));
