import {execFileSync} from 'node:child_process';
import {compileFunction} from 'node:vm';
import {API_URL, createFakePhone} from './fakes/fakePhone';
import {openApp} from './phoneApp';

test.each([
  ['index.js', API_URL],
  ['dev/phone/index.js', expect.stringMatching(/^http:\/\/localhost:\d+$/)],
])('%s starts, shows Welcome and contacts only its API', async (entry, api) => {
  const phone = createFakePhone();
  const screen = openApp(() => require(`../../${entry}`));

  expect(await screen.findByText('Every dose, on time')).toBeTruthy();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeTruthy();
  const origins = phone.fetch.mock.calls.map(([url]) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([api]);
  screen.unmount();
});

test('index.js built for a plain HTTP address refuses to start', () => {
  const phone = createFakePhone();
  const built = execFileSync(
    process.execPath,
    ['-p', "require('@babel/core').transformFileSync('index.js').code"],
    {env: {API_URL: 'http://api.dosewren.test'}, encoding: 'utf8'},
  );
  const requireFromRoot = id => require(id.replace(/^\.\//, '../../'));

  expect(() => compileFunction(built, ['require'])(requireFromRoot)).toThrow(
    'API_URL must be',
  );
  expect(phone.fetch).not.toHaveBeenCalled();
});
