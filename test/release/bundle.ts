import {buildBytecode, phonePlatforms} from './buildBytecode';
import {unshippable} from './unshippable';
import {findUnsupportedApis} from './unsupportedApis';

const checkBundles = async (): Promise<void> => {
  for (const platform of phonePlatforms) {
    const {bytes, sources} = await buildBytecode(platform);
    console.log(
      `${platform}: ${(bytes / 1e6).toFixed(2)} MB of bytecode from ${sources.length} files`,
    );
    for (const file of unshippable(sources.map(source => source.file))) {
      console.error(`The ${platform} bundle must not contain ${file}.`);
      process.exitCode = 1;
    }
    for (const {file, code} of sources) {
      for (const api of findUnsupportedApis(file, code)) {
        console.error(
          `${file} uses ${api}, which React Native does not support.`,
        );
        process.exitCode = 1;
      }
    }
  }
};

void checkBundles();
