import { Readable } from 'node:stream';

export async function* splitIntoBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  batchSize: number,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Produces the next batch while the consumer waits, such as for the database. */
export function readAhead<Batch>(batches: AsyncIterable<Batch>): AsyncIterable<Batch> {
  return Readable.from(batches, { highWaterMark: 1 });
}
