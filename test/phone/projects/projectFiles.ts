import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser} from '@xmldom/xmldom';

/** Reads the files under `directory`, which is relative to the project root. */
export const createFileReader = (directory: string) => {
  const resolvePath = (file: string) =>
    path.join(__dirname, '../../..', directory, file);
  const readBytes = (file: string) => readFileSync(resolvePath(file));
  const readText = (file: string) => readBytes(file).toString();

  /** Returns the text and the attributes, without namespace prefixes, of each `tag` element. */
  const readXmlElements = (file: string, tag: string) => {
    const parser = new DOMParser({
      errorHandler: message => {
        throw new Error(`Invalid XML in ${file}: ${message}`);
      },
    });
    return Array.from(
      parser.parseFromString(readText(file)).getElementsByTagName(tag),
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
    resolvePath,
    readBytes,
    readText,
    readXmlElements,
    hasPath: (file: string) => existsSync(resolvePath(file)),
  };
};
