import { launchOptions } from '../../../scripts/launchOptions.mjs';
import { LIGHT } from '../../../src/context/theme/palette';
import { aLog } from '../../support/builders';
import { lineThicknesses } from '../support/graphPixels';
import { expect, test } from '../support/test';

const usual = launchOptions();
test.use({ launchOptions: { ...usual, args: [...usual.args, '--disable-3d-apis'] } });

test('a graph needs no WebGL', async ({ launch, page }) => {
  await launch(aLog([{}]));
  expect(
    await page.evaluate(() => document.createElement('canvas').getContext('webgl')),
  ).toBeNull();
  await expect.poll(() => lineThicknesses(page, LIGHT.text)).not.toHaveLength(0);
});
