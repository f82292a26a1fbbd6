import { expect } from '@playwright/test';
import { alfanoArchive, alfanoLapFile } from '../../../dev/loggerFiles/alfano';
import { madeUpSession } from '../../../dev/loggerFiles/madeUpSession';
import { sampleSeason } from '../../../dev/sampleSeason';
import { backupFile } from '../../../src/modules/backup/backupFile';
import { chooseReference } from '../../../src/modules/logbook/setupEdits';
import { createStore } from '../../../src/modules/store/store';
import { addSetup, anAir, aTrack, clockAndIds } from '../../support/builders';
import type { User } from './User';

const LONG_NAME = 'Wackersdorf pre-final, second engine (B)';

/** Forty setups, the reference with the longest name and track there can be. */
function longSeason() {
  const store = createStore(
    clockAndIds(),
    sampleSeason({ until: new Date('2026-06-01'), setupCount: 39 }),
  );
  const track = aTrack({ name: 'Circuito Internazionale di Napoli, Sarno, long configuration' });
  const { id } = store.dispatch(
    addSetup({
      name: LONG_NAME,
      engine: { name: 'Race engine' },
      track,
      carb: { needle: 'K22', clipPos: 4 },
      air: anAir({ tempC: 27 }),
    }),
  );
  store.dispatch(chooseReference(id));
  return backupFile(store.getState(), new Date()).text;
}

const starting = (text: string) =>
  new RegExp(`^${text.replace(/[.*+?()[\]]/g, '\\$&').replace(/\s/g, '\\s')}`);

/** Walks from first launch through every screen, sheet and dialog, in the language of `t`. */
export async function tour(user: User, t, stopAt: (name: string) => Promise<void>) {
  const { page } = user;
  const tap = (key, values?) =>
    user
      .button(starting(t(key, values)))
      .last()
      .click();
  const tapFirst = (key) => user.button(t(key)).first().click();
  const choose = (key) => user.find('radio', t(key)).first().click();
  const step = (name) => user.find('tab', starting(t(`setup.steps.${name}`))).click();
  const back = () => user.tap(t('common.back'));
  async function overlay(name: string) {
    await expect(user.dialog()).toBeVisible();
    await stopAt(name);
    await page.keyboard.press('Escape');
  }
  async function goTo(key) {
    await user.button(t('dayPlan.title')).waitFor();
    if (!(await user.button(t(key)).isVisible())) await tap('simulation.menu');
    await tap(key);
  }

  await stopAt('empty');
  await tap('simulation.empty.restore');
  await user.chooseFile('{"format"', t('restore.choose'));
  await stopAt('backup');
  await user.chooseFile(longSeason(), t('restore.choose'));
  await expect(user.button(t('restore.confirm'))).toBeVisible();
  await stopAt('restore');
  await user.tap(t('restore.confirm'));
  await expect(user.button(t('adapt.title'))).toBeVisible();
  await user.button(t('common.undo')).waitFor({ state: 'hidden' });
  await stopAt('simulation');
  await tap('simulation.actions', { name: LONG_NAME });
  await stopAt('setup-menu');
  await tap('common.delete');
  await overlay('delete');

  await user.tap(starting(LONG_NAME));
  await stopAt('wizard-engine');
  await step('carb');
  await stopAt('wizard-carb');
  await user.tap(t('common.help'));
  await overlay('help');
  await step('weather');
  await user.type({ [t('weather.fields.humidityPct')]: '120' });
  await stopAt('wizard-weather');
  await step('track');
  await stopAt('wizard-track');
  await tap('common.close');
  await user.answer(t('discard.confirm'));

  await tap('adapt.title');
  await stopAt('adapt-form');
  await tap('air.ofSetup');
  await overlay('setup-sheet');
  await tap('common.labelled', { label: t('track.title'), value: t('track.none') });
  await overlay('track-sheet');
  await tap('weather.fetch.station');
  await expect(user.group(t('adapt.whatToFit'))).toBeVisible();
  await tap('adapt.otherOptions');
  await stopAt('adapt');
  await user.group(t('adapt.whatToFit')).getByRole('button').last().click();
  await overlay('runs-behind');
  await tap('fitted.correct');
  await overlay('parts-sheet');
  await tap('fuel.title');
  await overlay('fuel-sheet');
  await tap('fitted.confirm');

  await tap('run.log');
  await stopAt('log-run');
  await tap('run.details');
  await stopAt('run-details');
  await tapFirst('common.close');

  await tap('logbook.title');
  await stopAt('logbook');
  if (!(await user.group(t('logbook.views.chart')).isVisible()))
    await choose('logbook.views.chart');
  await stopAt('logbook-chart');
  await tap('logger.import');
  const session = madeUpSession({ startedAt: '2026-06-05T10:00' });
  await user.chooseFiles(t('logger.choose'), alfanoArchive(session), alfanoLapFile(session));
  await expect(user.text(t('logger.status.failed'))).toBeVisible();
  await stopAt('import');
  await page.goto('./engines');

  await user.button(/^Race engine/).waitFor();
  await stopAt('engines');
  await user.tap(/^Race engine/);
  await stopAt('engine');
  await tap('engines.renewal.bottomEnd');
  await overlay('renewal');
  await tap('engines.edit');
  await overlay('engine-editor');
  await tap('engines.delete.action');
  await overlay('heir');
  await back();
  await back();

  await goTo('tracks.title');
  await stopAt('tracks');
  await user.tap(/^South Garda/);
  await stopAt('track');
  await tapFirst('common.close');
  await back();

  await tapFirst('notes.title');
  await tap('notes.add');
  await choose('verdicts.rich');
  await stopAt('note');
  await user.tap(t('common.save'));
  await stopAt('notes');
  await tap('notes.fix');
  await stopAt('advisor');
  await choose('tune.tabs.parts');
  await user.tap(t('fields.increase', { label: t('factors.atomiser') }));
  await stopAt('tune');
  await tap('common.labelled', { label: t('factors.needle'), value: 'K22' });
  await overlay('needle-sheet');
  await choose('tune.tabs.changes');
  await stopAt('what-changed');
  await user.tap(t('common.save'));
  await stopAt('overwrite');
  await user.answer(t('common.saveAsNew'));

  await goTo('dayPlan.title');
  await tap('dayPlan.fetch');
  await expect(user.group(t('dayPlan.toBring'))).toBeVisible();
  await stopAt('day-plan');
  await back();

  await goTo('recommendations.title');
  await stopAt('recommendations');
  await user.tap(/^KZ10C/);
  await overlay('engine-sheet');
  await back();

  await goTo('preferences.title');
  await stopAt('preferences');
  await tap('deleteAll.action');
  await overlay('delete-all');
  await tap('about.title');
  await stopAt('about');
  await back();
  await tap('parts.title');
  await tap('parts.range');
  await stopAt('parts');
  await choose('parts.tabs.needle');
  await stopAt('needles');
  await tap('needle.add');
  await stopAt('own-needle');
}
