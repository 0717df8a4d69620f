import { Command, InvalidArgumentError } from 'commander';

import { OperatorError } from '../src/lib/errors.js';
import { toMajorUnits, toMoney, type Money } from '../src/lib/money.js';
import { runEntryPoint } from '../src/lib/process.js';
import { changeDemoPrice } from './demo/priceChange.js';
import { findSeedConflict, seedDemoCatalog } from './demo/seed.js';
import { openDevelopmentContext, readDevelopmentSettings } from './environment.js';

function parsePriceArgument(text: string): Money {
  if (/^\d{1,7}(\.\d{1,2})?$/.test(text) && Number(text) > 0) return toMoney(Number(text));
  throw new InvalidArgumentError('Expected a positive number with at most two decimals.');
}

async function runPriceChange(productId?: string, newPrice?: Money): Promise<void> {
  const context = await openDevelopmentContext(readDevelopmentSettings());
  const conflict = await findSeedConflict(context);
  if (conflict) throw new OperatorError(`The demo catalog is not in use: ${conflict}`);
  // The server may have been running since yesterday.
  await seedDemoCatalog(context);

  const { product, price, watchOutcomes } = await changeDemoPrice(context, {
    productId,
    price: newPrice,
  });
  console.log(`Product ${product.id}: ${product.title}`);
  console.log(
    `Price: ${toMajorUnits(product.currentPrice)} -> ${toMajorUnits(price)} ${context.market.currency}`,
  );
  console.log(watchOutcomes.join('\n') || 'No alert: no device watches this product.');
  await context.database.$client.end();
}

await runEntryPoint(async () => {
  await new Command('npm run demo:price --')
    .description("Change a demo product's price for the rest of today, through the real import")
    .argument('[productId]', 'default: the most recently watched product')
    .argument('[price]', 'in riyals; default: 10% below the current price', parsePriceArgument)
    .action(runPriceChange)
    .parseAsync();
});
