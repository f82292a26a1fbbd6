import { aLog } from '../../support/builders';
import { expect, test } from '../support/test';

test('a browser that may clear the log leads to installing, and can be told to stop', async ({
  launch,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => false;
  });
  const user = await launch(aLog([{}]));
  await user.tap('Protect it');
  await expect(user.text('Add to Home Screen')).toBeVisible();
  await user.tap('Back');
  await user.tap('Hide for a week');
  await expect(user.text('may clear your log')).toHaveCount(0);
});
