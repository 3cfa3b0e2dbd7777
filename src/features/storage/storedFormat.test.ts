import {storedFormat} from './storedFormat';

const toVersion2 = name => ({name});
const toVersion3 = medicine => [medicine];
const version1 = storedFormat();
const version2 = storedFormat([toVersion2]);
const version3 = storedFormat([toVersion2, toVersion3]);

test('data of each earlier version goes through the migrations that it lacks', () => {
  const texts = [
    version1.encode('Aspirin'),
    version2.encode({name: 'Aspirin'}),
    version3.encode([{name: 'Aspirin'}]),
  ];
  expect(texts.map(version3.decode)).toEqual(
    texts.map(() => [{name: 'Aspirin'}]),
  );
});

test.each([version3.encode([]), '', '{"version":2,"da', 'null', '[]'])(
  '%s is not read as version 2',
  text => expect(version2.decode(text)).toBeUndefined(),
);
