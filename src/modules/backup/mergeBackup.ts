import { identity, isEqual } from 'es-toolkit';
import { mendLogbook } from '../formats/mendLogbook';
import type { Logbook, Tables } from '../logbook/logbook';
import { MAX_NAME_LENGTH } from '../logbook/record';
import { MAX_TRACK_NAME_LENGTH } from '../logbook/track';
import type { UserData } from '../store/store';
import { withCorrections } from './merge/corrections';
import { keepBoth } from './merge/keepBoth';
import { keepOne, withBlanksFilled } from './merge/keepOne';
import { withFreeNames } from './merge/names';
import { withFreeNeedleNames } from './merge/needleNames';
import { type Ask, type Offer, offerKey, type Subject, type Subjects } from './merge/offer';
import { withReferences } from './merge/references';
import { asNewSetups } from './merge/sharedSetup';
import type { Backup } from './readBackup';

export interface Merge {
  data: UserData;
  /** Every way in which the file differs from this device. */
  offers: Offer[];
}

function asSeenHere({ logbook, isSharedSetup, exportedAt }: Backup, here: Logbook): Logbook {
  const file = isSharedSetup ? asNewSetups(logbook, here, exportedAt) : logbook;
  return {
    ...withFreeNeedleNames(file, here),
    engines: withFreeNames(file.engines, here.engines, MAX_NAME_LENGTH),
    tracks: withFreeNames(file.tracks, here.tracks, MAX_TRACK_NAME_LENGTH),
  };
}

/** The carburettor may have been opened with the other device at hand, so nothing is certain. */
function fitmentsInDoubt(
  here: Logbook,
  file: Logbook,
  engines: Tables['engines'],
): Tables['fitments'] {
  const fitments = Object.values({ ...file.fitments, ...here.fitments }).filter(
    ({ id }) => id in engines,
  );
  return Object.fromEntries(fitments.map((each) => [each.id, { ...each, isInDoubt: true }]));
}

/** With the default ticks, nothing on either side is lost. No clock decides anything. */
export function mergeBackup(
  device: UserData,
  backup: Backup,
  isTicked: (offer: Offer) => boolean = (offer) => offer.isTickedByDefault,
): Merge {
  const here = device.logbook;
  const file = asSeenHere(backup, here);
  const isNewDevice = here.currentEngineId === null;
  const defaults = {
    new: true,
    later: true,
    clash: true,
    choice: false,
    older: false,
    setting: isNewDevice,
  };
  const offers: Offer[] = [];

  function askAbout<Of extends Subject>(subject: Of): Ask<Subjects[Of]> {
    return (difference) => {
      const { kind, theirs } = difference;
      const key = offerKey(kind, subject, 'id' in theirs ? theirs.id : undefined);
      const offer = { ...difference, key, subject, isTickedByDefault: defaults[kind] };
      offers.push(offer);
      return isTicked(offer);
    };
  }

  function setting<Name extends 'preferences' | 'partsList'>(
    name: Name,
    mine: Subjects[Name],
    theirs: Subjects[Name] | undefined,
  ): Subjects[Name] {
    const isOffered = theirs !== undefined && !isEqual(mine, theirs);
    return isOffered && askAbout(name)({ kind: 'setting', mine, theirs }) ? theirs : mine;
  }

  // An engine's blank fuel says that it runs on its reference's, and must stay blank.
  const engines = keepOne(here.engines, file.engines, askAbout('engines'), (engine, from) => ({
    ...withBlanksFilled(engine, from),
    fuel: engine.fuel,
  }));
  const tracks = keepOne(here.tracks, file.tracks, askAbout('tracks'));
  // A needle's blank dimension is part of its shape, and must stay blank.
  const needles = keepOne(here.needles, file.needles, askAbout('needles'), identity);
  const mine = withCorrections(here, { tracks, needles });
  const theirs = withCorrections(file, { tracks, needles });
  const tables: Tables = {
    engines,
    tracks,
    needles,
    setups: keepBoth(mine.setups, theirs.setups, backup.hasHistory, askAbout('setups')),
    runs: keepBoth(mine.runs, theirs.runs, backup.hasHistory, askAbout('runs')),
    renewals: keepOne(here.renewals, file.renewals, askAbout('renewals')),
    fitments: backup.isSharedSetup ? here.fitments : fitmentsInDoubt(mine, theirs, engines),
  };
  const data = {
    logbook: mendLogbook(withReferences({ ...here, ...tables }, mine, theirs, askAbout), here),
    preferences: setting('preferences', device.preferences, backup.preferences),
    partsList: setting('partsList', device.partsList, backup.partsList),
  };
  return { data, offers };
}
