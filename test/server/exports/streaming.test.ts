import type {Readable} from 'node:stream';
import {HOUR, routes} from '@dosewren/domain';
import {
  EXPORT_RATE_LIMIT,
  exportAccount,
} from '../../../server/src/exports/exportFiles';
import {createLogger} from '../../../server/src/logger';
import {StoreUnavailable} from '../../../server/src/store/store';
import {addCaretaker} from '../care';
import {describeEachStore} from '../eachStore';
import {createTestPatient} from '../patient';
import {downloadExport, requestExport, storeMissedDays} from './fixtures';

const exportRoutes = [
  'exportReport',
  'exportDoseLog',
  'exportAccount',
] as const;
/** More than the pool has connections. */
const STALLED_READER_COUNT = 15;

const readUntilFirstDose = async (stream: Readable) => {
  for await (const chunk of stream.iterator({destroyOnReturn: false})) {
    if (chunk.includes('scheduledAt')) {
      return;
    }
  }
};

describeEachStore(start => {
  let server, ann;
  beforeEach(async () => {
    server = start({logger: createLogger('silent')});
    ann = await createTestPatient(server);
    await ann.add();
  });
  afterEach(() => server.close());

  test.each(exportRoutes)(
    '%s answers 503 if the store fails before the first byte',
    async name => {
      jest
        .spyOn(server.store.exports, 'countDosesByDate')
        .mockRejectedValue(new StoreUnavailable());

      const response = await requestExport(server, name, ann);

      expect([response.statusCode, response.json().code]).toEqual([
        503,
        'unavailable',
      ]);
    },
  );

  test.each([
    ['to', {from: '2027-02-01'}],
    ['to', {from: '1900-01-01'}],
    ['region', {region: 'en-GB'}],
    ['firstWeekday', {firstWeekday: 7}],
  ])('an invalid %s is refused: %j', async (field, query) => {
    const response = await requestExport(server, 'exportReport', ann, query);

    expect(response.json()).toMatchObject({code: 'invalid_input', field});
  });

  describe('once the rate limit is reached', () => {
    beforeEach(async () => {
      for (let count = 0; count < EXPORT_RATE_LIMIT.most; count++) {
        await downloadExport(server, 'exportDoseLog', ann);
      }
    });

    test.each(exportRoutes)('%s answers 429', async name => {
      expect((await requestExport(server, name, ann)).statusCode).toBe(429);
    });

    test('a caretaker can still export', async () => {
      const reader = await addCaretaker(server, ann);

      expect(
        (await requestExport(server, 'exportDoseLog', ann, {reader}))
          .statusCode,
      ).toBe(200);
    });

    test('exports work again after an hour', async () => {
      server.clock.advance(HOUR);

      expect(
        (await requestExport(server, 'exportDoseLog', ann)).statusCode,
      ).toBe(200);
    });
  });

  describe('with a history of several batches', () => {
    beforeEach(() => storeMissedDays(server, ann, 800));

    const fetchExport = async (name, reader = ann) => {
      const path = routes[name].path.replace(':patientId', ann.id);
      return fetch(
        `${await server.listen()}${path}?from=2020-01-01&to=2027-01-04`,
        {
          headers: {authorization: `Bearer ${reader.tokens.sessionToken}`},
        },
      );
    };

    const runBeforeSecondCall = (table, method, action) => {
      const original = table[method];
      jest
        .spyOn(table, method)
        .mockImplementationOnce(original)
        .mockImplementationOnce(async (...parameters) => {
          await action();
          return original(...parameters);
        });
    };

    const expectInterruptedBody = async (response: Response) => {
      expect(response.status).toBe(200);
      await expect(response.text()).rejects.toThrow('terminated');
    };

    describe.each([
      ['exportDoseLog', 'exports', 'listDoseLogEntries'],
      ['exportAccount', 'doses', 'list'],
    ])('%s', (name, tableName, method) => {
      test('fails the download if the store fails in mid-stream', async () => {
        runBeforeSecondCall(server.store[tableName], method, () =>
          Promise.reject(new StoreUnavailable()),
        );

        await expectInterruptedBody(await fetchExport(name));
      });

      test('fails the download if the account is deleted in mid-stream', async () => {
        runBeforeSecondCall(server.store[tableName], method, () =>
          ann.call('deleteAccount'),
        );

        await expectInterruptedBody(await fetchExport(name));
      });
    });

    test("a caretaker's download fails if the link is revoked in mid-stream", async () => {
      const ben = await addCaretaker(server, ann);
      runBeforeSecondCall(server.store.exports, 'listDoseLogEntries', () =>
        ann.call('endCareLink', {params: ben.linkParams}),
      );

      await expectInterruptedBody(await fetchExport('exportDoseLog', ben));
    });

    test('stalled readers stop querying and do not block another export', async () => {
      const listDoses = jest.spyOn(server.store.doses, 'list');
      const context = {
        ...server.dependencies,
        now: server.clock.now(),
        caller: {accountId: ann.id},
      };
      const streams = await Promise.all(
        Array.from({length: STALLED_READER_COUNT}, () =>
          exportAccount(context),
        ),
      );
      await Promise.all(streams.map(readUntilFirstDose));

      await downloadExport(server, 'exportDoseLog', ann, {from: '2020-01-01'});

      streams.forEach(stream => stream.destroy());
      // Of its four batches, each stream has delivered one and buffered one.
      expect(listDoses).toHaveBeenCalledTimes(2 * STALLED_READER_COUNT);
    });
  });
});
