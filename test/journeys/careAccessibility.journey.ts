import {limits} from '@dosewren/domain';
import {createTranslator} from '../../src/features/localisation/createTranslator';
import {linkPeople} from '../server/care';
import {
  getHeading,
  getPersonChip,
  removeCaretakers,
  test,
} from './support/care';
import {button, tap} from './support/controls';
import {openTab} from './support/doses';
import {inspect, looks} from './support/looks';
import type {PhoneOptions} from './support/phoneContext';
import {expect} from './support/test';

const LONG_NAME = 'Maria de los Ángeles Fernández '.padEnd(
  limits.displayNameLength,
  'Wolfeschlegelstein',
);

const variants: [string, PhoneOptions][] = [
  ...looks,
  ['spanish', {locale: 'es-ES', width: 320, height: 640}],
];

for (const [variant, options] of variants) {
  const {t} = createTranslator(options.locale === 'es-ES' ? 'es' : 'en');

  test(`accessibility: the empty Care tab, code entry and empty Alerts, ${variant}`, async ({
    caretaker,
    openPhone,
  }) => {
    const phone = await openPhone({account: caretaker, ...options});
    const {page} = phone;
    await button(page, t('care.entry.title')).scrollIntoViewIfNeeded();
    await inspect(phone, `care-entry-${variant}`);

    await tap(page, t('care.entry.title'));
    await expect(page.getByRole('textbox')).toBeEditable();
    await inspect(phone, `care-empty-${variant}`);

    await page.getByRole('textbox').fill('ABCDEF');
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await inspect(phone, `care-code-error-${variant}`);

    await openTab(page, t('common.tabs.Home'));
    await tap(page, t('alerts.title'));
    await expect(getHeading(page, t('alerts.empty.title'))).toBeVisible();
    await inspect(phone, `alerts-empty-${variant}`);
  });

  test(`accessibility: My caretakers and the invite and Remove sheets, ${variant}`, async ({
    patient,
    caretaker,
    newAccount,
    openPhone,
  }) => {
    await patient.addCaretaker(caretaker, {canRecord: true});
    await patient.addCaretaker(await newAccount(LONG_NAME));
    await caretaker.changeSettings({notificationsEnabled: false});
    const phone = await openPhone({account: patient, ...options});
    const {page} = phone;
    await openTab(page, t('common.tabs.Care'));
    await expect(page.getByRole('switch')).toHaveCount(2);
    await expect(
      page.getByText(t('care.caretakers.notificationsOff')),
    ).toHaveCount(1);
    await inspect(phone, `care-caretakers-${variant}`);

    await tap(page, t('care.caretakers.invite'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(phone, `care-invite-${variant}`);

    await tap(
      page,
      t('common.close'),
      t('care.endLink.caretaker.actionLabel', {name: 'Ben'}),
    );
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(phone, `care-remove-${variant}`);
  });

  test(`accessibility: People I care for, the Unlink sheet and Alerts, ${variant}`, async ({
    patient,
    caretaker,
    newAccount,
    openPhone,
    clock,
  }) => {
    const secondPatient = await newAccount(LONG_NAME);
    await secondPatient.addMedicine({
      name: 'Ramipril',
      strength: '5 mg',
      stockQty: 4,
    });
    await secondPatient.changeSettings({notificationsEnabled: false});
    await secondPatient.addCaretaker(caretaker);
    await patient.addCaretaker(caretaker);
    await linkPeople(caretaker, patient);
    const {alerts} = await caretaker.call('listAlerts', {query: {}});
    await caretaker.call('markAlertsRead', {body: {alerts}});
    await clock.advanceTo('09:01');
    await patient.take('08:00', {at: '08:05'});
    await patient.home();
    const phone = await openPhone({account: caretaker, ...options});
    const {page} = phone;
    const unlinkLabel = t('care.endLink.patient.actionLabel', {
      name: patient.name,
    });
    await expect(getPersonChip(page, LONG_NAME)).toBeChecked();
    await inspect(phone, `switcher-long-name-${variant}`);

    await openTab(page, t('common.tabs.Care'));
    await expect(button(page, unlinkLabel)).toBeVisible();
    await inspect(phone, `care-patients-${variant}`);

    await openTab(page, t('common.tabs.Home'));
    await tap(page, t('alerts.title'));
    await expect(getHeading(page, t('alerts.sections.new'))).toBeVisible();
    await inspect(phone, `alerts-${variant}`);

    await tap(page, t('common.back'));
    await openTab(page, t('common.tabs.Care'));
    await phone.goOffline();
    await inspect(phone, `care-offline-${variant}`);

    await tap(page, unlinkLabel);
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(phone, `care-unlink-${variant}`);
  });

  test(`accessibility: a patient's screens and the end of access, ${variant}`, async ({
    patient,
    caretaker,
    newAccount,
    openPhone,
  }) => {
    await patient.addCaretaker(caretaker, {canRecord: true});
    for (const name of ['Dad', 'Zoe']) {
      await (await newAccount(name)).addCaretaker(caretaker);
    }
    const phone = await openPhone({
      account: caretaker,
      timeZone: 'Europe/Madrid',
      ...options,
    });
    const {page} = phone;
    await getPersonChip(page, patient.name).click();
    await expect(page.getByText('Metformin').first()).toBeVisible();
    await inspect(phone, `switcher-home-${variant}`);

    await openTab(page, t('common.tabs.History'));
    await phone.goOffline();
    await inspect(phone, `switcher-history-${variant}`);
    await phone.goOnline();

    await openTab(page, t('common.tabs.Medicines'));
    await inspect(phone, `switcher-medicines-${variant}`);

    await tap(page, /^Metformin/);
    await inspect(phone, `switcher-detail-${variant}`);

    await removeCaretakers(patient);
    await phone.leaveAndReturn();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(phone, `access-ended-${variant}`);
  });
}
