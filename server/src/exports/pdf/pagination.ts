/** A full-width piece of content that is never split across pages. */
export type Block = {
  height: number;
  draw(top: number): void;
  /** Ignored at the top of a page. */
  marginTop?: number;
  keepWithNext?: boolean;
  /** Drawn above this block when it starts a page, as a table's header row is. */
  continuationHeader?: Block;
};

export type PositionedBlock = {block: Block; top: number};

const groupKeptBlocks = (blocks: readonly Block[]): Block[][] => {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group?.at(-1)?.keepWithNext) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
};

/** Positions are relative to the top of the content area, `pageHeight` high. */
export const paginateBlocks = (
  blocks: readonly Block[],
  pageHeight: number,
): PositionedBlock[][] => {
  let page: PositionedBlock[] = [];
  let usedHeight = 0;
  const pages = [page];

  const appendBlock = (block: Block): void => {
    const top = page.length === 0 ? 0 : usedHeight + (block.marginTop ?? 0);
    page.push({block, top});
    usedHeight = top + block.height;
  };

  for (const group of groupKeptBlocks(blocks)) {
    const groupHeight = group.reduce(
      (sum, {height, marginTop = 0}) => sum + marginTop + height,
      0,
    );
    if (page.length > 0 && usedHeight + groupHeight > pageHeight) {
      page = [];
      pages.push(page);
      if (group[0]?.continuationHeader) {
        appendBlock(group[0].continuationHeader);
      }
    }
    group.forEach(appendBlock);
  }
  return pages;
};
