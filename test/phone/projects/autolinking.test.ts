import {execFileSync} from 'node:child_process';
import {dependencies} from '../../../package.json';
import {createFileReader} from './projectFiles';

const installed = createFileReader('node_modules');

test('every library with native code is linked on both platforms', () => {
  const config = JSON.parse(
    execFileSync(process.execPath, [
      installed.resolvePath('react-native/cli.js'),
      'config',
    ]),
  );
  const linked = Object.values(config.dependencies)
    .filter(
      ({platforms}) =>
        platforms.ios?.podspecPath && platforms.android?.packageInstance,
    )
    .map(({name}) => name);
  const native = Object.keys(dependencies).filter(
    name => name !== 'react-native' && installed.hasPath(`${name}/android`),
  );

  expect(native).toContain('@notifee/react-native');
  expect(linked.sort()).toEqual(native.sort());
  expect(config.project.android.applicationId).toBe('app.dosewren');
});
