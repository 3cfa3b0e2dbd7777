import {unshippable} from './unshippable';

test('names the dev, test and server files in a bundle, and no others', () => {
  const shipped = ['index.js', 'src/app/launch.tsx', 'node_modules/a/dev/b.js'];
  const strays = [
    'dev/phone/index.js',
    'test/server/memoryServer.ts',
    'server/src/main.ts',
    'src/app/App.test.tsx',
  ];
  expect(unshippable([...shipped, ...strays])).toEqual(strays);
});

test('refuses paths in which it could not recognise such a file', () => {
  expect(() => unshippable(['/app/index.js', '/app/dev/a.ts'])).toThrow(
    'project root',
  );
});
