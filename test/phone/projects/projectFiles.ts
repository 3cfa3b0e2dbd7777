import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser} from '@xmldom/xmldom';

/** Reads the files under one of the project's folders. */
export const filesIn = (folder: string) => {
  const locate = (file: string) =>
    path.join(__dirname, '../../..', folder, file);
  const bytes = (file: string) => readFileSync(locate(file));
  const text = (file: string) => bytes(file).toString();

  /** Each element with this tag: its attributes, without prefixes, and its text. */
  const elements = (file: string, tag: string) => {
    const parser = new DOMParser({
      errorHandler: problem => {
        throw new Error(`${file}: ${problem}`);
      },
    });
    return Array.from(
      parser.parseFromString(text(file)).getElementsByTagName(tag),
      element => ({
        text: element.textContent,
        ...Object.fromEntries(
          Array.from(element.attributes, ({localName, value}) => [
            localName,
            value,
          ]),
        ),
      }),
    );
  };

  return {
    locate,
    bytes,
    text,
    elements,
    has: (file: string) => existsSync(locate(file)),
  };
};
