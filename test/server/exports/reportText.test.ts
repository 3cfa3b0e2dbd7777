import {addDays, limits} from '@dosewren/domain';
import {createMemoryServer} from '../memoryServer';
import {createTestPatient} from '../patient';
import {downloadExport} from './fixtures';
import {countBlankGlyphsPerFont, readPdf} from './readFiles';

const PAGE_MARGIN = 44;

const renderMedicine = async (details, displayName = 'Ann') => {
  const server = createMemoryServer();
  const patient = await createTestPatient(server, 'Ann', {displayName});
  await patient.add(details);
  await patient.waitUntil('10:00');
  return downloadExport(server, 'exportReport', patient);
};

const readMedicine = async (details, displayName?) =>
  readPdf(await renderMedicine(details, displayName));

describe.each([
  ['accented Latin', 'Ácido-Łukasz-Nguyễn'],
  ['Greek', 'Μετφορμίνη'],
  ['Cyrillic', 'Метформин'],
  ['Chinese', '阿司匹林肠溶片藥'],
  ['Japanese', 'アスピリン錠'],
  ['Korean', '아스피린'],
  ['Arabic', 'دواء'],
  ['Hebrew', 'אקמול'],
  ['Thai', 'ยาพารา'],
  ['Devanagari', 'दवा'],
  ['Georgian', 'ასპირინი'],
  ['emoji', '💊🌙'],
  ['markup', '<b>{{amount}}$t(x)'],
])('a name in %s', (_script, name) => {
  let file;
  beforeAll(async () => {
    file = await renderMedicine({name});
  });

  test('is extracted as it was typed', async () => {
    expect((await readPdf(file)).text).toContain(name);
  });

  test('has an outline for every glyph but the space', () => {
    // Noto Sans has separate glyphs for the space and the no-break space.
    const blankCounts = countBlankGlyphsPerFont(file).filter(
      count => count > 0,
    );

    expect(blankCounts.sort()).toEqual([1, 2]);
  });
});

test.each([
  ['no font has', '\u{13000}', '[U+13000]'],
  ['are invisible', '\u200b\u3164', '[U+200B][U+3164]'],
])(
  'characters that %s print as code points',
  async (_reason, name, expected) => {
    expect((await readMedicine({name})).text).toContain(`${expected} 500 mg`);
  },
);

test('a right-to-left override in a name does not reverse the strength', async () => {
  expect((await readMedicine({name: '\u202eZinc'})).text).toContain(
    '08:00 Zinc 500 mg',
  );
});

test('an unbroken 80-character name wraps inside its column', async () => {
  const name = 'W'.repeat(limits.nameLength);

  const {items} = await readMedicine({name});

  const scheduleColumn = items.find(({str}) => str.startsWith('Latest'))!;
  const nameLines = items.filter(
    ({str, x}) => str.startsWith('WW') && x === PAGE_MARGIN,
  );
  expect(nameLines.map(({str}) => str).join('')).toBe(name);
  expect(Math.max(...nameLines.map(({x, width}) => x + width))).toBeLessThan(
    scheduleColumn.x,
  );
});

describe('a medicine with every field at its limit', () => {
  let report;
  beforeAll(async () => {
    const steps = Array.from({length: limits.taperSteps}, (_, index) => ({
      from: addDays('2027-01-01', index * 7),
      amount: index + 0.25,
    }));
    const details = {
      name: 'W'.repeat(limits.nameLength),
      strength: 'W'.repeat(limits.strengthLength),
      unit: 'u'.repeat(limits.unitLength),
      instructions: 'W'.repeat(limits.instructionsLength),
      schedule: {
        kind: 'taper',
        steps,
        times: [{timeOfDay: '08:00', amount: 1, weekdays: []}],
      },
    };
    report = await readMedicine(details, 'W'.repeat(limits.displayNameLength));
  });

  test('continues on the next page without losing a line', () => {
    expect(report.text.match(/\d\.25 u{20}/g)).toHaveLength(limits.taperSteps);
  });

  test('stays inside the printable area', () => {
    const overflowing = report.items.filter(
      ({x, y, width}) =>
        x + width > report.width - PAGE_MARGIN + 1 || y < PAGE_MARGIN / 3,
    );

    expect(overflowing).toEqual([]);
  });
});
