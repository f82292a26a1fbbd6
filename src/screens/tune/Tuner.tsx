import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { ComparisonCard } from '../../components/graph/ComparisonCard';
import { FIRST_READ_PCT } from '../../components/graph/RichnessGraph';
import { useEditor } from '../../components/hooks/useEditor';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { CarbControls } from '../../components/jetting/CarbControls';
import { Page } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { useSaveSetup } from '../../components/logbook/useSaveSetup';
import { Button, IconButton, Notice, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { describeCarb } from '../../modules/wording/describeJetting';
import { NO_WISH } from '../../modules/jetting/advisor/wish';
import { canBeAssembled } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import { asOnRun, type Note } from '../../modules/logbook/note';
import { wishAfter } from '../../modules/logbook/wishAfter';
import { selectDraftOf } from '../../modules/logbook/selectors';
import { jettingOf, type Setup } from '../../modules/logbook/setup';
import { Advisor } from './Advisor';
import { NeedleCard } from './NeedleCard';
import { WhatChanged } from './WhatChanged';

const TABS = ['parts', 'advisor', 'changes'] as const;

interface Props {
  setup: Setup;
  /** A run to fix. Tuning then starts from what the kart ran with, not from the setup as it is now. */
  note: Note | undefined;
  reference: Setup;
}

export function Tuner({ setup, note, reference }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { isSplit } = useLayout();
  const navigation = useNavigation();
  const store = useAppStore();

  const [start] = useState(() => {
    const draft = selectDraftOf(store.getState(), setup);
    return note ? asOnRun(draft, note.run) : draft;
  });
  const [carb, setCarb] = useState(start.carb);
  const [tab, setTab] = useState<(typeof TABS)[number]>(note ? 'advisor' : 'parts');
  const [wish, setWish] = useState(note ? wishAfter(note) : NO_WISH);
  const [other, setOther] = useState(reference);
  const [throttlePct, onRead] = useState(FIRST_READ_PCT);

  const base = useMemo(() => jettingOf(start), [start]);
  const edited = useMemo(() => (canBeAssembled(carb) ? { ...base, carb } : null), [base, carb]);
  const isDirty = !isSameCarb(carb, start.carb);
  const cannotSave = !isDirty || !edited;

  const { save, saveAsNew } = useSaveSetup(setup, base);
  const finish = useEditor(isDirty, () => navigation.dispatch(StackActions.popToTop()));
  const saveWith = useLatestCallback((saver: typeof save | typeof saveAsNew) =>
    finish(() => saver({ ...start, carb })),
  );

  const needleCard = <NeedleCard carb={carb} other={other} throttlePct={throttlePct} />;
  const graph = (
    <>
      <ComparisonCard
        isPinned
        subject={edited && { label: t('graph.lines.edited'), jetting: edited }}
        before={{ label: t(note ? 'graph.lines.run' : 'graph.lines.saved'), jetting: base }}
        reference={{
          label: other.id === reference.id ? t('common.reference') : other.name,
          jetting: other,
        }}
        emptyMessage={t('tune.doesNotAssemble')}
        reading={{ throttlePct, onRead }}
      />
      {isSplit && needleCard}
    </>
  );

  return (
    <Screen
      title={t('tune.title')}
      subtitle={setup.name}
      help="tune"
      actions={
        <IconButton
          icon="restore"
          label={t('tune.reset')}
          disabled={!isDirty}
          onPress={() => setCarb(start.carb)}
        />
      }
      footer={
        <>
          <Button
            grow
            label={t('common.saveAsNew')}
            disabled={cannotSave}
            onPress={() => saveWith(saveAsNew)}
          />
          <SaveButton disabled={cannotSave} onPress={() => saveWith(save)} />
        </>
      }
    >
      <Panes pinned={graph}>
        <Page>
          <Segmented
            hideLabel
            label={t('tune.title')}
            segments={TABS.map((value) => ({ value, label: t(`tune.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {!isSameCarb(setup.carb, start.carb) && (
            <Notice
              kind="caution"
              message={t('rewind.notice', { carb: describeCarb(start.carb, null, locale) })}
            />
          )}
          {tab === 'parts' && (
            <>
              <CarbControls
                carb={carb}
                saved={start.carb}
                onChange={setCarb}
                underNeedle={!isSplit && needleCard}
              />
              <Button
                kind="quiet"
                icon="plus"
                label={t('needle.add')}
                onPress={() => navigation.navigate('Needle')}
              />
            </>
          )}
          {tab === 'advisor' && (
            <Advisor base={base} wish={wish} onWish={setWish} tried={carb} onTry={setCarb} />
          )}
          {tab === 'changes' && (
            <WhatChanged other={other} onChooseOther={setOther} jetting={edited ?? base} />
          )}
        </Page>
      </Panes>
    </Screen>
  );
}
