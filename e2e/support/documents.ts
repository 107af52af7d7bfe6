import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getButton } from './actions';

const EXIF_ROTATE_CLOCKWISE = 6;

/** A photo of printed `lines` as a phone held upright saves it: sideways, with an EXIF orientation. */
export async function createPagePhoto(lines: string[]) {
  const text = lines.map(
    (line, index) =>
      `<text x="110" y="${220 + index * 110}" font-weight="${
        index === 0 ? 700 : 400
      }">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="1800" font-family="sans-serif" font-size="48" fill="#2b2a28">
    <rect width="100%" height="100%" fill="#efeae0"/>${text.join('')}</svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .rotate(-90)
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer };
}

/** Answers the picker that `openPicker` opens. */
export async function supplyFile(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
  openPicker: () => Promise<unknown>,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles(file);
}

export async function chooseAddAction(page: Page, label: string) {
  await getButton(page, 'Add a document').click();
  await getButton(page.getByRole('dialog'), label).click();
}

export const getDrawing = (page: Page) =>
  page.getByRole('img', { name: 'Drawing' });

/** Draws through `points`, in dp from the canvas's corner, with an optional pressure as the third value. */
export async function drawStroke(
  page: Page,
  points: number[][],
  pointerType: 'pen' | 'mouse' = 'pen',
) {
  const box = await page.getByTestId('canvas-page').boundingBox();
  if (!box) {
    throw new Error('The canvas is not visible');
  }
  const session = await page.context().newCDPSession(page);
  const sendEvent = (
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    [x, y, force = 0.5]: number[],
  ) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: box.x + x,
      y: box.y + y,
      force,
      pointerType,
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
    });
  await sendEvent('mousePressed', points[0]);
  for (const point of points.slice(1)) {
    await sendEvent('mouseMoved', point);
  }
  await sendEvent('mouseReleased', points[points.length - 1]);
  await session.detach();
}
