import {outcomeOf} from './client';
import {describeEachStore} from './eachStore';
import {createTestPatient, setLink} from './patient';

describeEachStore(start => {
  let server, ann, ben;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    ben = await createTestPatient(server, 'Ben');
    await ann.add();
  });

  test.each(['read', 'record'])(
    'a %s link shows on Home, and works one way only',
    async standing => {
      await setLink(server, ann, ben, standing);
      expect(await ann.home(ben)).toEqual({
        ...(await ann.home()),
        access: standing,
      });
      expect(await outcomeOf(ben.home(ann))).toBe('no_access');
    },
  );

  test('a patient who does not exist looks like any other stranger', async () => {
    expect(
      await outcomeOf(ben.call('getHome', {params: {patientId: 'nobody'}})),
    ).toBe('no_access');
  });

  test('a link that ends while a Taken is on its way to the lock refuses it', async () => {
    await setLink(server, ann, ben, 'record');
    const {transaction} = server.store;
    jest
      .spyOn(server.store, 'transaction')
      .mockImplementationOnce(async work => {
        await setLink(server, ann, ben, 'revoked');
        return transaction(work);
      });
    expect(await outcomeOf(ann.take('08:00', {by: ben}))).toBe('no_access');
    expect((await ann.dose('08:00')).actions).toEqual([]);
  });
});
