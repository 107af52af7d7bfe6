// Usage: npm run screenshots:sheet -- <file name pattern> [column count]
import { readdirSync } from 'node:fs';
import sharp from 'sharp';

const DIRECTORY = 'build/screenshots';
const OUTPUT_PATH = 'build/contact-sheet.png';
const SHEET_WIDTH = 2000;
const GAP = 10;

async function writeContactSheet(
  pattern: RegExp,
  columnCount: number,
): Promise<void> {
  const fileNames = readdirSync(DIRECTORY)
    .filter(name => pattern.test(name))
    .sort();
  if (fileNames.length === 0) {
    throw new Error(`no file in ${DIRECTORY} matches ${pattern}`);
  }
  const cellWidth = Math.floor(SHEET_WIDTH / columnCount);
  const cells = await Promise.all(
    fileNames.map(name =>
      sharp(`${DIRECTORY}/${name}`)
        .resize({ width: cellWidth - GAP })
        .toBuffer({ resolveWithObject: true }),
    ),
  );
  const cellHeight = Math.max(...cells.map(cell => cell.info.height)) + GAP;
  await sharp({
    create: {
      width: SHEET_WIDTH,
      height: cellHeight * Math.ceil(cells.length / columnCount),
      channels: 3,
      background: 'gray',
    },
  })
    .composite(
      cells.map((cell, index) => ({
        input: cell.data,
        left: (index % columnCount) * cellWidth,
        top: Math.floor(index / columnCount) * cellHeight,
      })),
    )
    .toFile(OUTPUT_PATH);
  console.log(`${OUTPUT_PATH}: ${fileNames.join(', ')}`);
}

const [pattern = 'phone-light', columnCount = '5'] = process.argv.slice(2);
writeContactSheet(new RegExp(pattern), Number(columnCount));
