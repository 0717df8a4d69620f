import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { setUpTestContext } from '../test/testContext.js';
import { listListings } from './demo/listings.js';
import { seedDemoCatalog } from './demo/seed.js';
import { createDevelopmentApp } from './developmentApp.js';
import { readDevelopmentSettings } from './environment.js';

const context = setUpTestContext();
const api = supertest(await createDevelopmentApp(context, readDevelopmentSettings()));
const listings = listListings();

describe('the development app', () => {
  it('addresses pictures by the host that the client used', async () => {
    await seedDemoCatalog(context, listings.slice(0, 20));

    const response = await api.get('/products').set('Host', 'workstation.example:4000');

    expect(response.body.items[0].imageUrls[0]).toMatch(/^http:\/\/workstation\.example:4000\//);
  });

  it('serves every picture of the demo catalog', async () => {
    for (const url of new Set(listings.flatMap(({ imageUrls }) => imageUrls))) {
      const response = await api.head(new URL(url).pathname);

      expect(response.type, url).toMatch(/^image\//);
    }
  });
});
