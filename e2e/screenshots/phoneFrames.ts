import type {Page} from '@playwright/test';

/** Runs in the page, so it cannot refer to anything outside its body. Lengths are in points. */
async function drawPhoneFrames(imageUrls: string[]) {
  const BEZEL = 10;
  const GAP = 22;
  const SCREEN_RADIUS = 48;
  const [width, height] = [innerWidth, innerHeight];
  const stride = width + 2 * BEZEL + GAP;

  const canvas = document.createElement('canvas');
  canvas.width = (stride * imageUrls.length - GAP) * devicePixelRatio;
  canvas.height = (height + 2 * BEZEL) * devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);

  function fillRoundRect(
    color: string,
    ...shape: Parameters<typeof context.roundRect>
  ) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(...shape);
    context.fill();
  }

  function fillOutline(color: string, outset: number) {
    fillRoundRect(
      color,
      -outset,
      -outset,
      width + 2 * outset,
      height + 2 * outset,
      SCREEN_RADIUS + outset,
    );
  }

  for (const [index, imageUrl] of imageUrls.entries()) {
    const image = new Image();
    image.src = imageUrl;
    await image.decode();
    context.save();
    context.translate(BEZEL + index * stride, BEZEL);
    fillOutline('#4A5060', BEZEL);
    fillOutline('#000000', BEZEL - 2);
    fillOutline('#000000', 0);
    context.clip();
    context.drawImage(image, 0, 0, width, height);
    // The camera housing and the home indicator.
    fillRoundRect('#000000', width / 2 - 56, 11, 112, 30, 15);
    fillRoundRect('#8A909C', width / 2 - 67, height - 13, 134, 5, 3);
    context.restore();
  }
  return canvas.toDataURL('image/webp', 0.82);
}

/** Returns a WebP image of PNG screenshots of `page`, side by side in phone frames. */
export async function composePhoneFrames(page: Page, screenshots: Buffer[]) {
  const dataUrl = await page.evaluate(
    drawPhoneFrames,
    screenshots.map(
      image => `data:image/png;base64,${image.toString('base64')}`,
    ),
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}
