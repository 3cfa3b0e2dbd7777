import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const phonePlatforms = ['android', 'ios'] as const;

type Bytecode = {
  bytes: number;
  /** Every source in the bundle. `file` is relative to the project root. */
  sources: {file: string; code: string}[];
};

const root = path.resolve(__dirname, '../..');

const hermesc = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const run = (program: string, args: string[]): Promise<unknown> =>
  promisify(execFile)(program, args, {
    cwd: root,
    // These bundles are only measured, so they need no real server.
    env: {...process.env, API_URL: 'https://api.example.com'},
  });

/** Bundles index.js and compiles it, as Gradle and Xcode do for a release. */
export const buildBytecode = async (
  platform: (typeof phonePlatforms)[number],
): Promise<Bytecode> => {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'dosewren-bundle-'),
  );
  const bundle = path.join(outputDirectory, 'index');
  try {
    await run(process.execPath, [
      path.join(root, 'node_modules/react-native/cli.js'),
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}.js`,
      `--sourcemap-output=${bundle}.js.map`,
    ]);
    await run(hermesc, [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bundle}.hbc`,
      `${bundle}.js`,
    ]);
    const {sources, sourcesContent} = JSON.parse(
      await readFile(`${bundle}.js.map`, 'utf8'),
    );
    return {
      bytes: (await stat(`${bundle}.hbc`)).size,
      sources: sources.map((source: string, index: number) => ({
        file: path.relative(root, source),
        code: sourcesContent[index],
      })),
    };
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
};
