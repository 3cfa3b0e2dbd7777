import {paginateBlocks} from './pagination';

const PAGE_HEIGHT = 100;

const createBlock = (name, height, options = {}) => ({
  name,
  height,
  draw: () => {},
  ...options,
});

const listPositions = blocks =>
  paginateBlocks(blocks, PAGE_HEIGHT).map(page =>
    page.map(({block, top}) => `${block.name}@${top}`),
  );

test('a block that does not fit starts the next page, without its margin', () => {
  const blocks = ['a', 'b', 'c'].map(name =>
    createBlock(name, 45, {marginTop: 10}),
  );

  expect(listPositions(blocks)).toEqual([['a@0', 'b@55'], ['c@0']]);
});

test('a heading moves to the next page with its content', () => {
  const blocks = [
    createBlock('a', 80),
    createBlock('heading', 10, {keepWithNext: true}),
    createBlock('b', 20),
  ];

  expect(listPositions(blocks)).toEqual([['a@0'], ['heading@0', 'b@10']]);
});

test('a table repeats its header on the next page', () => {
  const header = createBlock('header', 10);
  const rows = ['a', 'b'].map(name =>
    createBlock(name, 60, {continuationHeader: header}),
  );

  expect(listPositions([header, ...rows])).toEqual([
    ['header@0', 'a@10'],
    ['header@0', 'b@10'],
  ]);
});
