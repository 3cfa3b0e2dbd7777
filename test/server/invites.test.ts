import {DAY, HOUR, limits, MINUTE} from '@dosewren/domain';
import {addCaretaker, listAlertMails, listAlerts, redeemCode} from './care';
import {outcomeOf, signIn, signUp} from './client';
import {describeEachStore} from './eachStore';
import {createTestPatient, setLink} from './patient';

describeEachStore(start => {
  let server, ann, ben, code;
  beforeEach(async () => {
    server = start();
    ann = await createTestPatient(server);
    ben = await createTestPatient(server, 'Ben');
    ({code} = await ann.call('createInvite'));
  });

  const listCaretakerNames = async () =>
    (await ann.call('getCareCircle')).caretakers.map(({person}) => person.name);

  const signUpPeople = count =>
    Promise.all(
      Array.from({length: count}, (_, index) => signUp(server, `User${index}`)),
    );

  test('codes are random, six characters long and have no look-alikes', async () => {
    const invites = await Promise.all(
      Array.from({length: 30}, () => ann.call('createInvite')),
    );
    const codes = invites.map(invite => invite.code);
    expect(new Set(codes).size).toBe(30);
    expect(codes).toEqual(
      Array(30).fill(expect.stringMatching(/^[A-Z\d]{6}$/)),
    );
    expect(codes.join('')).not.toMatch(/[0OQ1IL2Z5S8BUV]/);
  });

  test('redeeming a code creates a link with canRecord off', async () => {
    expect(await redeemCode(ben, code)).toEqual({
      id: expect.any(String),
      person: {id: ann.id, name: 'Ann'},
      notificationsEnabled: true,
      canRecord: false,
      createdAt: server.clock.now(),
    });
    expect((await ann.home(ben)).access).toBe('read');
  });

  test('the patient is told of a new link', async () => {
    await redeemCode(ben, code);
    await server.runJobs();
    expect(await listAlerts(ann)).toMatchObject([
      {kind: 'caretakerLinked', person: {name: 'Ben'}, patientId: null},
    ]);
    expect(listAlertMails(server, ann)).toMatchObject([
      {subject: 'Ben is now your caretaker'},
    ]);
  });

  test('a code in lower case, with spaces and a dash, is the same code', async () => {
    await redeemCode(
      ben,
      ` ${code.slice(0, 3)} - ${code.slice(3)} `.toLowerCase(),
    );
    expect(await listCaretakerNames()).toEqual(['Ben']);
  });

  test('an unknown code is refused', async () => {
    await expect(redeemCode(ben, '000000')).rejects.toMatchObject({
      code: 'not_found',
      message: 'Code invalid or expired.',
    });
  });

  test('a used code is refused for a second person', async () => {
    await redeemCode(ben, code);
    await expect(
      redeemCode(await signUp(server, 'Cy'), code),
    ).rejects.toMatchObject({
      code: 'code_expired',
      message: 'Code invalid or expired.',
    });
  });

  test('a used code stays invalid after its user deletes their account', async () => {
    await redeemCode(ben, code);
    await ben.call('deleteAccount');
    expect(await outcomeOf(redeemCode(await signUp(server, 'Cy'), code))).toBe(
      'not_found',
    );
  });

  test.each([
    [DAY - 1, 'accepted'],
    [DAY, 'code_expired'],
  ])('a code that is %i ms old is %s', async (age, expected) => {
    server.clock.advance(age);
    expect(await outcomeOf(redeemCode(ben, code))).toBe(expected);
  });

  test('an expired invite is swept', async () => {
    await ann.waitUntil('2027-01-05 07:00');
    expect(await outcomeOf(redeemCode(ben, code))).toBe('not_found');
  });

  test('entering your own code is refused and does not use it up', async () => {
    await expect(redeemCode(ann, code)).rejects.toMatchObject({
      code: 'own_invite',
      message: "You can't link to yourself.",
    });
    expect(await outcomeOf(redeemCode(ben, code))).toBe('accepted');
  });

  test('a new invite leaves earlier codes valid', async () => {
    await addCaretaker(server, ann, 'Cy');
    await redeemCode(ben, code);
    expect(await listCaretakerNames()).toEqual(['Ben', 'Cy']);
  });

  test('a retry returns the same link and alerts once', async () => {
    const link = await redeemCode(ben, code);
    expect(await redeemCode(ben, code)).toEqual(link);
    expect(await listAlerts(ann)).toHaveLength(1);
  });

  test('a linked caretaker who enters another code does not use it up', async () => {
    const cy = await addCaretaker(server, ann, 'Cy');
    expect((await redeemCode(cy, code)).id).toBe(cy.linkParams.linkId);
    expect(await outcomeOf(redeemCode(ben, code))).toBe('accepted');
  });

  test('a removed caretaker needs a code created after the removal', async () => {
    const cy = await addCaretaker(server, ann, 'Cy');
    server.clock.advance(MINUTE);
    await ann.call('endCareLink', {params: cy.linkParams});
    expect(await outcomeOf(redeemCode(cy, code))).toBe('code_expired');

    const invite = await ann.call('createInvite');
    expect(await outcomeOf(redeemCode(cy, invite.code))).toBe('accepted');
  });

  test('an account with no profile can neither invite nor redeem', async () => {
    const cy = await signIn(server, 'cy@example.com');
    expect(await outcomeOf(cy.call('createInvite'))).toBe('profile_missing');
    expect(await outcomeOf(redeemCode(cy, code))).toBe('profile_missing');
  });

  test('an account gets 30 guesses an hour', async () => {
    for (let guess = 0; guess < 30; guess++) {
      expect(await outcomeOf(redeemCode(ben, '000000'))).toBe('not_found');
    }
    expect(await outcomeOf(redeemCode(ben, code))).toBe('rate_limited');
    server.clock.advance(HOUR);
    expect(await outcomeOf(redeemCode(ben, code))).toBe('accepted');
  });

  test('a patient at the caretaker limit gets no more invites or links', async () => {
    for (const caretaker of await signUpPeople(limits.caretakersPerPatient)) {
      await setLink(server, ann, caretaker, 'read');
    }
    expect(await outcomeOf(ann.call('createInvite'))).toBe('limit_reached');
    expect(await outcomeOf(redeemCode(ben, code))).toBe('limit_reached');
  });

  test('a caretaker at the patient limit is refused, and the code stays valid', async () => {
    const patients = await signUpPeople(limits.patientsPerCaretaker);
    for (const patient of patients) {
      await setLink(server, patient, ben, 'read');
    }
    expect(await outcomeOf(redeemCode(ben, code))).toBe('limit_reached');
    expect(await outcomeOf(redeemCode(patients[0], code))).toBe('accepted');
  });
});
