import {buildBytecode, phonePlatforms} from './buildBytecode';
import {unshippable} from './unshippable';

const checkBundles = async (): Promise<void> => {
  for (const platform of phonePlatforms) {
    const {bytes, sources} = await buildBytecode(platform);
    console.log(
      `${platform}: ${(bytes / 1e6).toFixed(2)} MB of bytecode from ${sources.length} files`,
    );
    for (const source of unshippable(sources)) {
      console.error(`The ${platform} bundle must not hold ${source}.`);
      process.exitCode = 1;
    }
  }
};

void checkBundles();
