import * as v from 'valibot';
import { createPageSchema, type Page } from './route';

/** Counting stops here, so that its cost does not grow with the queue. */
export const MAX_OPEN_COUNT = 1000;

interface QueuePage<Item> extends Page<Item> {
  /** The number of items that await an agent, regardless of filters and cursor. */
  openCount: number;
}

export function createQueuePageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, QueuePage<Item>> {
  return v.intersect([createPageSchema(itemSchema), v.object({ openCount: v.number() })]);
}
