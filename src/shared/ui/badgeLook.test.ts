import {limits} from '@dosewren/domain';
import {lightTheme} from '../theme/theme';
import {badgeLookOf, initialsOf} from './badgeLook';

test.each([
  ['Metformin', 'ME'],
  ['B-12', 'B1'],
  ['e\u0301ter', 'E\u0301T'],
  ['аспирин', 'АС'],
  ['阿司匹林', '阿司'],
  ['पैरासिटामोल', 'पैरा'],
  ['👩🏽‍⚕️🇪🇸 pills', '👩🏽‍⚕️🇪🇸'],
  ['+++', '++'],
  ['x', 'X'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('no two of the most medicines that a patient can have look alike', () => {
  const looks = Array.from({length: limits.activeMedicines}, (_, badge) =>
    JSON.stringify(badgeLookOf(badge, lightTheme.badges, 40)),
  );
  expect(new Set(looks).size).toBe(limits.activeMedicines);
});
