import type { Page } from '@playwright/test';

/** The thickness, in pixels, of each line of this colour that crosses the graph at 40 % of its width. */
export async function lineThicknesses(page: Page, color: string): Promise<number[]> {
  const picture = await page.getByRole('slider').screenshot();
  return page.evaluate(
    async ([base64, hex]) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);

      const labelsHeight = 22;
      const { data } = context.getImageData(
        image.width * 0.4,
        labelsHeight,
        1,
        image.height - 2 * labelsHeight,
      );
      const wanted = hex.match(/\w\w/g).map((channel) => parseInt(channel, 16));
      const column = Array.from({ length: data.length / 4 }, (_, y) =>
        wanted.every((value, i) => Math.abs(data[y * 4 + i] - value) < 60) ? '#' : ' ',
      );
      return (column.join('').match(/#+/g) ?? []).map((run) => run.length);
    },
    [picture.toString('base64'), color],
  );
}
