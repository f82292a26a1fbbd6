import { difference, intersection } from 'es-toolkit';
import { keysOf } from '../../../utils/keysOf';
import { dotted } from '../../../utils/text';
import { LANGUAGE_NAMES } from '../../i18n/language';
import type { Locale } from '../../i18n/locale';
import type { Size } from '../../jetting/parts';
import { type Engine, modelBesideName, modelName, WEARING_PARTS } from '../../logbook/engine';
import { type Logbook, recordIn } from '../../logbook/logbook';
import type { Run } from '../../logbook/run';
import type { Setup } from '../../logbook/setup';
import { describeNeedle } from '../../wording/describeJetting';
import { runTitle } from '../../wording/describeRun';
import {
  type Column,
  columnsOfPart,
  fuelColumns,
  localTime,
  runColumns,
  setupColumns,
  trackColumns,
} from '../columns';
import type { Subject, Subjects } from '../merge/offer';

/** How the review names one kind of thing, and which of its values it compares. */
export interface Wording<T> {
  title: (record: T) => string;
  detail?: (record: T) => string;
  columns: (mine: T, theirs: T) => Column<T>[];
}

export type Wordings = { [Of in Subject]: Wording<Subjects[Of]> };

const NEEDLE_DIMENSIONS = [
  'shankMm',
  'tipMm',
  'taperLengthMm',
  'breakDiameterMm',
  'breakFromTipMm',
  'parallelTipMm',
] as const;
const BOX_LISTS = {
  enabledJets: 'columns.jets',
  enabledNeedles: 'parts.lists.needle',
  enabledAtomisers: 'parts.lists.atomiser',
} as const;
const AIR_UNIT_TITLES = { density: 'kg/m³', rad: 'RAD', densityAltitude: 'DA' };

const MAX_LISTED = 4;

function listed(sizes: Size[]): string {
  const rest = sizes.length - MAX_LISTED;
  return sizes.slice(0, MAX_LISTED).join(', ') + (rest > 0 ? ` (+${rest})` : '');
}

/** `logbook` has the engines, tracks and setups of both sides, for their names. */
export function wordingsFor(logbook: Logbook, locale: Locale): Wordings {
  const { t, format } = locale;
  const engineOf = ({ engineId }: { engineId: string }): string | undefined =>
    logbook.engines[engineId]?.name;
  const whereAndWhat = (work: Setup | Run): string =>
    dotted(
      engineOf(work),
      recordIn(logbook.tracks, work.trackId)?.name,
      `${t('factors.mainJet')} ${work.carb.mainJet}`,
    );
  const ownNeedle: Column<Setup | Run> = [
    t('needle.title'),
    ({ carb }) => carb.ownNeedle && describeNeedle(carb.ownNeedle, locale),
  ];
  const referenceColumns = (): Column<Setup>[] => [
    [t('columns.setup'), (setup) => setup.name],
    [t('columns.engine'), engineOf],
    [t('factors.mainJet'), (setup) => setup.carb.mainJet],
  ];

  return {
    setups: {
      title: (setup) => setup.name,
      detail: whereAndWhat,
      columns: () => [...setupColumns(logbook, locale), ownNeedle],
    },
    runs: {
      title: (run) => dotted(runTitle(run.session, locale), format.dateTime(run.ranAt)),
      detail: whereAndWhat,
      columns: () => [
        ...runColumns(logbook, locale),
        ownNeedle,
        [t('columns.loggerLaps'), (run) => run.logged?.laps.length],
      ],
    },
    engines: {
      title: (engine) => engine.name,
      detail: (engine) => modelBesideName(engine) ?? '',
      columns: () => [
        [t('columns.name'), (engine) => engine.name],
        [t('columns.model'), modelName],
        ...columnsOfPart((engine: Engine) => engine.fuel, fuelColumns(locale)),
        ...WEARING_PARTS.map((part): Column<Engine> => [
          t(`engines.limits.${part}`),
          (engine) => engine.limitHours[part],
          'hours',
        ]),
      ],
    },
    tracks: { title: (track) => track.name, columns: () => trackColumns(locale) },
    needles: {
      title: (needle) => needle.name,
      detail: (needle) => describeNeedle(needle, locale),
      columns: () => [
        [t('columns.name'), (needle) => needle.name],
        ...NEEDLE_DIMENSIONS.map((field): Column<Subjects['needles']> => [
          t(`needle.fields.${field}`),
          (needle) => needle[field],
          'millimetres',
        ]),
        [t('track.fields.lengthM'), (needle) => needle.lengthMm, 'millimetres'],
        [t('needle.grooves'), (needle) => needle.grooves],
      ],
    },
    renewals: {
      title: (renewal) =>
        dotted(t(`engines.parts.${renewal.part}`), format.date(renewal.renewedAt)),
      detail: (renewal) => engineOf(renewal) ?? '',
      columns: () => [
        [t('columns.engine'), engineOf],
        [t('columns.date'), (renewal) => localTime(renewal.renewedAt)],
        [t('engines.renewal.hoursOnPart'), (renewal) => renewal.hoursOnPart, 'hours'],
      ],
    },
    reference: {
      title: () => t('common.reference'),
      detail: (setup) => setup.name,
      columns: referenceColumns,
    },
    engineReference: {
      title: (setup) => dotted(t('common.reference'), engineOf(setup)),
      detail: (setup) => setup.name,
      columns: referenceColumns,
    },
    preferences: {
      title: () => t('preferences.title'),
      columns: () => [
        [
          t('preferences.language'),
          ({ language }) =>
            language ? LANGUAGE_NAMES[language] : t('preferences.appearances.system'),
        ],
        [t('preferences.appearance'), ({ theme }) => t(`preferences.appearances.${theme}`)],
        [t('preferences.units'), ({ units }) => t(`preferences.unitSystems.${units}`)],
        [t('factors.airDensity'), ({ airUnit }) => airUnit && AIR_UNIT_TITLES[airUnit]],
        [t('weather.fields.pressureHpa'), ({ pressureUnit }) => pressureUnit],
        [
          t('preferences.weatherService'),
          ({ weatherService }) => t(`weather.sources.${weatherService}`),
        ],
        [t('graph.view'), ({ graphView }) => t(`graph.views.${graphView}`)],
        [t('dayPlan.title'), ({ trackHours }) => `${trackHours.from}:00–${trackHours.to}:00`],
      ],
    },
    partsList: {
      title: () => t('parts.title'),
      detail: () => t('restore.oneSided'),
      columns: (mine, theirs) =>
        keysOf(BOX_LISTS).map((list) => {
          const inBoth = intersection<Size>(mine[list], theirs[list]);
          return [t(BOX_LISTS[list]), (box) => listed(difference<Size>(box[list], inBoth))];
        }),
    },
  };
}
