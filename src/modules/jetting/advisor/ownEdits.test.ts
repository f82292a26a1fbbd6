import { aJetting, CLUB_BOX, OWN_NEEDLE } from '../../../../test/support/builders';
import { changesFrom } from '../../../../test/support/jetting';
import { advise } from '../advise';
import { withNeedle } from '../carb';
import { afterOwnEdit, wishBase } from './ownEdits';
import { NO_WISH } from './wish';

const start = aJetting();

/** Plays a visit to Tune: each step is an edit by hand, or a wish whose first build is tried. */
function tune(...steps) {
  let own = start.carb;
  let shown = start.carb;
  for (const { edit, wish } of steps) {
    if (edit) {
      own = afterOwnEdit(own, shown, { ...shown, ...edit });
      shown = { ...shown, ...edit };
    } else {
      const reference = wishBase(start, own, { ...NO_WISH, ...wish });
      shown = advise({ reference, airDensity: start.airDensity, parts: CLUB_BOX, wishPct: wish })[0]
        .carb;
    }
  }
  return changesFrom(start.carb, shown);
}

const leanerTop = { wish: { main: -2 } };

it('keeps a main jet set by hand when the mid range is wished richer', () => {
  expect(tune({ edit: { mainJet: 188 } }, { wish: { needle: 4 } })).toEqual({
    mainJet: 188,
    clipPos: 4,
  });
});

it('counts a wish from a richer jet set by hand', () => {
  expect(tune({ edit: { mainJet: 190 } }, leanerTop)).toEqual({ mainJet: 188 });
  expect(tune({ edit: { mainJet: 188 } }, { wish: { main: 2 } })).toEqual({ mainJet: 190 });
});

it('lets no leaner steps add up', () => {
  expect(tune(leanerTop, leanerTop, leanerTop)).toEqual({ mainJet: 178 });
  expect(tune(leanerTop, { edit: { airScrewTurns: 1 } }, leanerTop)).toEqual({
    mainJet: 178,
    airScrewTurns: 1,
  });
  expect(tune({ edit: { mainJet: 178 } }, leanerTop)).toEqual({ mainJet: 178 });
});

it('takes the needle that is shown along with a clip set on it', () => {
  const shown = withNeedle({ ...start.carb, mainJet: 178 }, OWN_NEEDLE);
  expect(afterOwnEdit(start.carb, shown, { ...shown, clipPos: 5 })).toEqual({
    ...shown,
    clipPos: 5,
    mainJet: 180,
  });
  expect(afterOwnEdit(start.carb, shown, { ...shown, mainJet: 185 })).toStrictEqual({
    ...start.carb,
    mainJet: 185,
  });
});
