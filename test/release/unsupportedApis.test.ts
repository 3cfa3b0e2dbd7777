import {readdirSync} from 'node:fs';
import {createFileReader} from '../phone/projects/projectFiles';
import {findUnsupportedApis} from './unsupportedApis';

const project = createFileReader('.');

test.each([
  ['doses.toSorted(byTime)', ['toSorted']],
  ['byId.values().map(getName)', ['values().map']],
  ['new Intl.ListFormat("es")', ['Intl.ListFormat']],
  ['Object.values(byId).map(getName)', []],
  ['new Intl.DateTimeFormat("es")', []],
  ['// Hermes has no Intl.Segmenter.', []],
])('%s uses the unsupported APIs %j', (code, expectedApis) => {
  expect(findUnsupportedApis('src/example.ts', code)).toEqual(expectedApis);
});

test('a safe use is exempt only in its own package', () => {
  const code = 'new URL(input)';
  expect(findUnsupportedApis('node_modules/zod/a.js', code)).toEqual([]);
  expect(findUnsupportedApis('node_modules/@a/zod/a.js', code)).toEqual([
    'new URL',
  ]);
});

test.each(['src', 'domain/src'])('%s uses no unsupported API', directory => {
  const files = readdirSync(project.resolvePath(directory), {recursive: true})
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => `${directory}/${file}`);
  const uses = files.flatMap(file =>
    findUnsupportedApis(file, project.readText(file)).map(
      api => `${file}: ${api}`,
    ),
  );
  expect(files).not.toEqual([]);
  expect(uses).toEqual([]);
});
