import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FittedSheet } from '../../components/engine/FittedSheet';
import { FuelRow } from '../../components/engine/FuelRow';
import { useUndoable } from '../../components/hooks/useUndoable';
import { HeirSheet } from '../../components/logbook/HeirSheet';
import { Card, CheckRow, Divider, ListRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { type Engine, modelName } from '../../modules/logbook/engine';
import { deleteEngine, isEngineInUse } from '../../modules/logbook/engineEdits';
import { selectEngines } from '../../modules/logbook/selectors';
import { selectFitment } from '../../modules/pit/fitted';
import { describeCarb } from '../../modules/wording/describeJetting';
import { dotted } from '../../utils/text';

function Deletion({
  engine: { id, name },
  onClose,
}: {
  engine: Engine;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const doWithUndo = useUndoable();
  const isInUse = useAppSelector((state) => isEngineInUse(state.logbook, id));
  const heirs = useAppSelector(selectEngines)
    .filter((other) => other.id !== id)
    .map((other) => ({ id: other.id, title: other.name, detail: modelName(other) }));
  const [isSame, setSame] = useState(false);
  const question = heirs.length > 0 ? 'whichHeir' : 'noHeir';

  function remove(heirId: string | null): void {
    navigation.goBack();
    doWithUndo(deleteEngine(id, heirId, { isSame }), t('simulation.deletion.done', { name }));
  }

  return (
    <HeirSheet
      title={t('simulation.deletion.title', { name })}
      message={t(`engines.delete.${isInUse ? question : 'unused'}`)}
      heirs={isInUse ? heirs : null}
      onDelete={remove}
      onClose={onClose}
    >
      {isInUse && heirs.length > 0 && (
        <>
          <Divider />
          <CheckRow
            title={t('engines.delete.same')}
            detail={t('engines.delete.sameHint')}
            isChecked={isSame}
            onPress={() => setSame(!isSame)}
          />
        </>
      )}
    </HeirSheet>
  );
}

/** What is in the engine's carburettor and tank, and the way to delete it. */
export function Particulars({
  engine,
  hasReference,
}: {
  engine: Engine;
  hasReference: boolean;
}): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { fitted } = useAppSelector((state) => selectFitment(state, engine.id));
  const [sheet, setSheet] = useState<'fitted' | 'deletion' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Card isFlush>
      {hasReference && (
        <>
          <ListRow
            leadsOn
            icon="wrench-outline"
            title={t(fitted ? 'fitted.likely.fitted' : 'fitted.question')}
            detail={
              fitted
                ? dotted(describeCarb(fitted.carb, null, locale), format.dateTime(fitted.at))
                : undefined
            }
            onPress={() => setSheet('fitted')}
          />
          <Divider />
        </>
      )}
      <FuelRow engineId={engine.id} />
      <Divider />
      <ListRow
        icon="trash-can-outline"
        title={t('engines.delete.action')}
        onPress={() => setSheet('deletion')}
      />
      {sheet === 'fitted' && <FittedSheet engineId={engine.id} onClose={close} />}
      {sheet === 'deletion' && <Deletion engine={engine} onClose={close} />}
    </Card>
  );
}
