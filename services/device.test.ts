import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN } from '@/dev/FakePushService';
import { buildInboxItem, buildWatch } from '@/test/factories';
import { createSqlJsDriver } from '@/test/sqlJsDriver';
import { startStubServer } from '@/test/stubServer';
import { createTestServices, type TestServices } from '@/test/testServices';

import { syncInbox } from './inboxSync';

function getDeviceId({ device }: TestServices) {
  return device.runWithId((deviceId) => Promise.resolve(deviceId));
}

describe('the id', () => {
  test('is one stored UUID v4, even when requests race at the first launch', async () => {
    const server = await startStubServer();
    const services = createTestServices(server);

    await Promise.all([services.device.register(), services.watchlist.sync(), syncInbox(services)]);

    const storedId = await AsyncStorage.getItem('deviceId');
    expect(storedId).toMatch(/^\w{8}-\w{4}-4\w{3}-[89ab]\w{3}-\w{12}$/);
    expect(server.requests.map(({ headers }) => headers['x-device-id'])).toEqual(
      Array(3).fill(storedId),
    );
  });

  test('survives a restart with a corrupt database', async () => {
    const server = await startStubServer();
    const firstId = await getDeviceId(createTestServices(server));
    const sqlite = createSqlJsDriver();
    await sqlite.writeFile('laqta.db', new Uint8Array(4096).fill(7));

    await createTestServices(server, { sqlite }).watchlist.sync();

    expect(server.requests[0]?.headers['x-device-id']).toBe(firstId);
  });

  test('is not replaced when storage fails to read it', async () => {
    const services = createTestServices(await startStubServer());
    const firstId = await getDeviceId(services);
    jest
      .mocked(AsyncStorage.getItem)
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new Error('I/O error'));

    await expect(getDeviceId(services)).rejects.toThrow('I/O error');

    expect(await getDeviceId(services)).toBe(firstId);
  });

  test('is replaced when the stored value is not a UUID', async () => {
    await AsyncStorage.setItem('deviceId', 'damaged');

    expect(await getDeviceId(createTestServices(await startStubServer()))).toHaveLength(36);
  });
});

describe('registration', () => {
  test('sends no token and no digest by default', async () => {
    const server = await startStubServer();

    await createTestServices(server).device.register();

    expect(Object.values(server.data.devices)).toMatchObject([
      { pushToken: null, digestEnabled: false, locale: 'ar' },
    ]);
  });

  test('is repeated only when its values have changed', async () => {
    const server = await startStubServer();
    const { device, push } = createTestServices(server);

    await device.register();
    await device.register();
    await push.setPermission('granted');
    await device.register();

    expect(server.requests.map(({ body }) => body)).toMatchObject([
      { pushToken: null },
      { pushToken: FAKE_PUSH_TOKEN },
    ]);
  });

  test('is repeated after a failure', async () => {
    const server = await startStubServer();
    const { device } = createTestServices(server);
    server.fail('all', 'no_network');
    await expect(device.register()).rejects.toThrow();
    server.recover();

    await device.register();

    expect(Object.keys(server.data.devices)).toHaveLength(1);
  });
});

describe('reset', () => {
  async function setUpUsedDevice() {
    const server = await startStubServer({
      watches: [buildWatch()],
      inboxItems: [buildInboxItem()],
    });
    const services = createTestServices(server);
    await Promise.all([services.device.register(), services.watchlist.sync(), syncInbox(services)]);
    await services.watchlist.enqueue({ productId: 'queued', watch: null });
    return { server, services, oldId: await getDeviceId(services) };
  }

  function dumpRows({ sqlite }: TestServices) {
    const database = (sqlite as ReturnType<typeof createSqlJsDriver>).files.get('laqta.db')!;
    return ['watch_mirror', 'watch_changes', 'inbox_items', 'inbox_cursor'].flatMap((table) =>
      database.exec(`SELECT * FROM ${table}`),
    );
  }

  test('leaves nothing of the old id on the server or the phone', async () => {
    const { server, services, oldId } = await setUpUsedDevice();

    await services.device.reset();

    expect(server.data.devices).toEqual({});
    expect(dumpRows(services)).toEqual([]);
    expect(services.watchlist.store.getState()).toMatchObject({ mirror: [], queue: [] });
    expect(await AsyncStorage.getAllKeys()).toEqual(['deviceId']);
    expect(await AsyncStorage.getItem('deviceId')).not.toBe(oldId);
  });

  test('changes nothing when the server fails', async () => {
    const { server, services, oldId } = await setUpUsedDevice();
    const rowsBefore = dumpRows(services);
    server.fail('deleteDevice', 'database_unavailable');

    await expect(services.device.reset()).rejects.toThrow();

    server.recover();
    expect(await getDeviceId(services)).toBe(oldId);
    expect(dumpRows(services)).toEqual(rowsBefore);
  });

  test('is the last request with the old id, whatever else is in flight', async () => {
    const { server, services, oldId } = await setUpUsedDevice();
    const release = server.delay('listWatches');
    const tasks = [services.watchlist.sync(), services.device.reset(), services.device.register()];

    release();
    await Promise.all(tasks);

    const oldRequests = server.requests.filter(({ headers }) => headers['x-device-id'] === oldId);
    expect(oldRequests.at(-1)?.operationId).toBe('deleteDevice');
    expect(Object.keys(server.data.devices)).toEqual([await getDeviceId(services)]);
  });

  test('finishes at the next launch when the app was killed during it', async () => {
    const { server, services, oldId } = await setUpUsedDevice();
    jest.spyOn(services.watchlist, 'clear').mockReturnValue(new Promise(() => undefined));
    void services.device.reset();
    await waitFor(() => expect(server.data.devices).toEqual({}));

    const nextLaunch = createTestServices(server, { sqlite: services.sqlite });
    await nextLaunch.device.register();

    expect(Object.keys(server.data.devices)).toHaveLength(1);
    expect(server.data.devices).not.toHaveProperty(oldId);
    expect(dumpRows(nextLaunch)).toEqual([]);
  });
});
