import { z } from 'zod';
import { instantSchema } from '../../schemas.ts';
import { runOptionsSchema } from '../catalog/schemas.ts';

export const courseHistoryEntrySchema = z
  .object({
    courseId: z.string(),
    count: z.int(),
    lastUsedAt: instantSchema,
    lastOptions: runOptionsSchema,
    lastFinishAt: instantSchema
      .nullable()
      .describe('The finish time last reserved for this course'),
  })
  .meta({ id: 'CourseHistoryEntry' });
