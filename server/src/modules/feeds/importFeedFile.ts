import type { Context } from '../../context.js';
import { OperatorError } from '../../lib/errors.js';
import { importFeed, type ImportOptions, type ImportResult } from '../imports/importFeed.js';
import { openSource, type SourceOptions } from './openSource.js';
import { readFeed } from './readFeed.js';
import type { DateOrder } from './values/date.js';

interface FeedFileOptions extends Omit<ImportOptions, 'openRows'>, SourceOptions {
  /** A file path or a URL. Defaults to the store's feed URL. */
  location?: string;
  /** Defaults to the store's encoding. */
  encoding?: string;
  dateOrder?: DateOrder;
}

/** Downloads or opens a store's feed, and imports it. */
export function importFeedFile(context: Context, options: FeedFileOptions): Promise<ImportResult> {
  return importFeed(context, {
    ...options,
    openRows: ({ store, observedAt, signal: timeoutSignal }) => {
      const location = options.location ?? store.feedUrl;
      if (location === null) {
        throw new OperatorError(
          `Store ${store.id} has no feed URL; pass a file, or set one with "stores update --feed-url"`,
        );
      }
      const signal = AbortSignal.any([timeoutSignal, options.signal ?? timeoutSignal]);
      return readFeed(openSource(location, { signal, onProgress: options.onProgress }), {
        market: context.market,
        encoding: options.encoding ?? store.encoding,
        dateOrder: options.dateOrder,
        defaultCategoryId: store.defaultCategoryId,
        observedAt,
      });
    },
  });
}
