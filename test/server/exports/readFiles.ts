import {inflateSync} from 'node:zlib';
import {parse} from 'csv-parse/sync';
import {create as parseFont, type Font} from 'fontkit';
import type * as Unpdf from 'unpdf';

// Node's own loader, since Jest's cannot run PDF.js, which is an ES module.
const unpdf: typeof Unpdf = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)('unpdf');

/** Each page's text, in drawing order, has its whitespace collapsed to single spaces. */
export const readPdf = async (file: Buffer) => {
  const document = await unpdf.getDocumentProxy(new Uint8Array(file));
  const {text} = await unpdf.extractText(document);
  const pages = text.map(page => page.replace(/\s+/g, ' '));
  const items = [];
  for (let pageNumber = 1; pageNumber <= pages.length; pageNumber++) {
    const content = await (await document.getPage(pageNumber)).getTextContent();
    for (const {str, transform, width} of content.items.filter(
      item => 'str' in item,
    )) {
      items.push({str, x: transform[4], y: transform[5], width});
    }
  }
  const {width} = (await document.getPage(1)).getViewport({scale: 1});
  return {pages, text: pages.join(' '), items, width};
};

/** Text extraction succeeds on blank glyphs too, so this reads the outlines. */
export const countBlankGlyphsPerFont = (file: Buffer) => {
  const source = file.toString('latin1');
  return Array.from(
    source.matchAll(/\/FontFile2 (\d+) 0 R/g),
    ([, objectId]) => {
      const objectStart = source.indexOf(`\n${objectId} 0 obj`);
      const streamStart =
        source.indexOf('stream\n', objectStart) + 'stream\n'.length;
      const font = parseFont(inflateSync(file.subarray(streamStart))) as Font;
      // Glyph 0 is .notdef.
      return Array.from({length: font.numGlyphs - 1}, (_, index) =>
        font.getGlyph(index + 1),
      ).filter(glyph => glyph.path.commands.length === 0).length;
    },
  );
};

export const readCsv = (file: Buffer, delimiter = ',') =>
  parse<Record<string, string>>(file, {bom: true, columns: true, delimiter});
