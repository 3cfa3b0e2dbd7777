import {editorKinds} from '../../src/features/editor/editorValues';
import {createTranslator} from '../../src/features/localisation/createTranslator';
import {button, tap} from './support/controls';
import {openTab} from './support/doses';
import {inspect, looks} from './support/looks';
import {
  getGroup,
  getTextField,
  selectOption,
  selectRadio,
} from './support/medicines';
import {expect, onWeekdays, test} from './support/test';

const LONG_NAME =
  'Amlodipine and valsartan and hydrochlorothiazide prolonged-release coated tablet';
const spanish = {locale: 'es-ES', width: 320, height: 640};

for (const [look, options] of [...looks, ['spanish', spanish]]) {
  const translator = createTranslator(look === 'spanish' ? 'es' : 'en');
  const t = (key, values?) => translator.t(key, values);

  test.describe(look, () => {
    let phone, page;
    test.beforeEach(async ({account, openPhone, clock}) => {
      test.slow();
      await account.addMedicine({
        name: LONG_NAME,
        instructions: 'With food',
        stockQty: 0,
      });
      await account.refill(1);
      await account.addMedicine({
        name: 'Warfarin',
        strength: '3 mg',
        schedule: onWeekdays([1, 5], ['18:00']),
      });
      await clock.advanceTo('08:00');
      await account.take('08:00');
      phone = await openPhone({account, ...options});
      page = phone.page;
      await openTab(page, t('common.tabs.Medicines'));
    });

    const tapButton = key =>
      page.getByRole('button', {name: t(key), exact: true}).click();

    const inspectScreen = async (name, locator) => {
      await locator.evaluate(element => element.scrollIntoView());
      await inspect(phone, `${look}-${name}`);
    };

    const inspectSheet = async name => {
      await expect(page.getByRole('dialog')).toBeInViewport();
      await inspect(phone, `${look}-${name}`);
    };

    test('accessibility: the Medicines tab and pausing', async () => {
      await expect(button(page, LONG_NAME)).toBeVisible();
      await inspectScreen('list', page.getByRole('searchbox'));
      await selectRadio(page, t('medicines.filter.archived'));
      await inspectScreen(
        'list-empty',
        page.getByText(t('medicines.empty.archivedTitle')),
      );
      await selectRadio(page, t('medicines.filter.active'));

      await tap(page, t('medicines.pause.titleAll'));
      await selectRadio(page, t('medicines.pause.untilDate'));
      await inspectSheet('list-pause');
      await tap(page, t('medicines.pause.resumesOn'));
      await inspectSheet('list-pause-date');
      await tapButton('common.done');
      await tapButton('medicines.pause.action');
      await inspectScreen(
        'list-paused',
        button(page, t('medicines.pause.resumeAll')).locator('..'),
      );
    });

    test('accessibility: Medicine detail and its sheets', async () => {
      await tap(page, LONG_NAME);
      await expect(button(page, t('medicines.refill.action'))).toBeVisible();
      await inspect(phone, `${look}-detail`);
      await inspectScreen(
        'detail-schedule',
        page.getByText(t('medicines.detail.schedule'), {exact: true}),
      );

      await tapButton('medicines.refill.action');
      await inspectSheet('detail-refill');
      await tapButton('common.cancel');
      await tapButton('medicines.delete.action');
      await inspectSheet('detail-delete');
      await tapButton('common.cancel');
      await tap(page, t('medicines.archive.hint'));
      await inspectSheet('detail-archive');
      await tapButton('medicines.archive.action');
      await inspectScreen(
        'detail-archived',
        button(page, t('medicines.archive.restore')).locator('..'),
      );
    });

    test('accessibility: the editor with each schedule kind', async () => {
      await tapButton('medicines.add');
      await tapButton('common.save');
      await expect(page.getByRole('alert').first()).toBeVisible();
      await inspect(phone, `${look}-editor-errors`);
      await inspectScreen(
        'editor-preview',
        getGroup(page, t('editor.next.title')),
      );

      for (const kind of editorKinds) {
        await selectOption(page, t('editor.kind'), t(`editor.kinds.${kind}`));
        await inspectScreen(
          `editor-kind-${kind}`,
          page.getByText(t('editor.kind'), {exact: true}),
        );
      }
    });

    test("accessibility: the editor's questions and offline state", async ({
      account,
    }) => {
      await tap(page, LONG_NAME);
      await tapButton('medicines.detail.edit');
      await selectRadio(page, t('editor.hours.every', {hours: 4}));
      await tapButton('common.save');
      await inspectSheet('question-short-gap');
      await account.edit({instructions: 'After food'});
      await tapButton('editor.ask.anyway');
      await expect(button(page, t('editor.conflict.check'))).toBeVisible();
      await inspectSheet('question-conflict');
      await tapButton('editor.conflict.check');

      await getTextField(page, t('editor.name')).fill('Warfarin');
      await tapButton('common.save');
      await inspectSheet('question-duplicate');
      await tapButton('editor.ask.keepEditing');
      await phone.goOffline();
      await inspect(phone, `${look}-question-offline`);
      await tapButton('common.back');
      await inspectSheet('question-discard');
    });
  });
}
