import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Swatch } from '../../components/graph/Swatch';
import { DeltaRow } from '../../components/jetting/DeltaRow';
import { JettingStats } from '../../components/jetting/JettingStats';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { RADIUS, SPACE, TOUCH_SIZE, usePalette } from '../../context/theme';
import { describePart } from '../../modules/wording/describeJetting';
import { deltas } from '../../modules/jetting/deltas';
import { caveatOf } from '../../modules/jetting/differences';
import { BOXED_PARTS, isInBox } from '../../modules/jetting/parts';
import { modelBesideName } from '../../modules/logbook/engine';
import { isOtherVersion } from '../../modules/logbook/logbook';
import {
  selectEngine,
  selectReference,
  selectSetup,
  selectTrack,
} from '../../modules/logbook/selectors';
import { jettingOf } from '../../modules/logbook/setup';
import { toggleVisibility } from '../../modules/logbook/setupEdits';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { dotted } from '../../utils/text';
import { lineStyleOf } from './lineStyleOf';
import { NotesButton } from './NotesButton';
import { SetupMenu } from './SetupMenu';

interface Props {
  id: string;
  onCompare: (id: string) => void;
}

export const SetupCard = memo(function SetupCard({ id, onCompare }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const palette = usePalette();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const setup = useAppSelector((state) => selectSetup(state, id));
  const reference = useAppSelector(selectReference);
  const track = useAppSelector((state) => selectTrack(state, setup?.trackId));
  const engine = useAppSelector((state) => selectEngine(state, setup?.engineId));
  const isCopy = useAppSelector((state) => setup && isOtherVersion(state.logbook.setups, setup));
  const parts = useAppSelector(selectParts);
  // The list may give this card another setup, which must not get the open menu.
  const [menuId, setMenuId] = useState<string | null>(null);
  if (!setup || !engine || !reference) return null;

  const { name, carb, visible } = setup;
  const isReference = setup === reference;
  const unlisted = BOXED_PARTS.filter((part) => !isInBox(parts, part, carb[part])).map((part) =>
    describePart({ part, size: String(carb[part]) }, locale),
  );

  return (
    <Card role="group" aria-label={name} isFlush isHighlighted={isReference}>
      <Touchable
        accessibilityHint={t('common.edit')}
        onPress={() => navigation.navigate('Setup', { setupId: id })}
        style={styles.body}
      >
        <Column gap="xs">
          <Row align="flex-start" style={styles.heading}>
            <Row style={[styles.swatch, !visible && styles.hidden]}>
              <Swatch {...lineStyleOf(setup, isReference, palette)} />
            </Row>
            <Row fill wrap style={styles.name}>
              <Text variant="heading">{name}</Text>
              {isReference && <Badge label={t('common.reference')} />}
              {!isReference && engine.referenceId === id && (
                <Badge tone="text" label={t('simulation.enginesStart')} />
              )}
              {isCopy && <Badge tone="caution" label={t('restore.otherVersion')} />}
            </Row>
          </Row>
          <Caption>
            {dotted(
              engine.name,
              modelBesideName(engine),
              track?.name,
              format.date(setup.createdAt),
            )}
          </Caption>
        </Column>
        <JettingStats jetting={jettingOf(setup)} />
        {!isReference && (
          <Column gap="xs">
            <Caption>{t('simulation.deltas')}</Caption>
            <DeltaRow deltas={deltas(jettingOf(setup), jettingOf(reference))} />
          </Column>
        )}
        {caveatOf('atomiser', reference.carb, carb) && (
          <Caption>{t('caveats.atomiserSeries')}</Caption>
        )}
        {unlisted.length > 0 && (
          <Caption tone="caution">
            {t('common.labelled', { label: unlisted.join(', '), value: t('carb.notInList') })}
          </Caption>
        )}
      </Touchable>
      <Row gap="none" style={styles.corner}>
        <IconButton
          icon={visible ? 'eye-outline' : 'eye-off-outline'}
          label={t(visible ? 'simulation.hide' : 'simulation.show', { name })}
          onPress={() => dispatch(toggleVisibility(id))}
        />
        <IconButton
          icon="dots-vertical"
          label={t('simulation.actions', { name })}
          onPress={() => setMenuId(id)}
        />
      </Row>
      <Divider />
      <Row gap="none" wrap>
        <Button
          kind="quiet"
          icon="tune-variant"
          label={t('tune.title')}
          onPress={() => navigation.navigate('Tune', { setupId: id })}
          style={styles.action}
        />
        <NotesButton setupId={id} style={styles.action} />
        {!isReference && (
          <Button
            kind="quiet"
            icon="compare-horizontal"
            label={t('simulation.compare')}
            aria-label={t('simulation.compareWithReference')}
            onPress={() => onCompare(id)}
            style={styles.action}
          />
        )}
      </Row>
      {menuId === id && (
        <SetupMenu setup={setup} isReference={isReference} onClose={() => setMenuId(null)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.lg },
  heading: { marginRight: 2 * TOUCH_SIZE - SPACE.md },
  name: { rowGap: 0 },
  swatch: { height: 22 },
  hidden: { opacity: 0.25 },
  corner: { position: 'absolute', top: 0, right: 0 },
  action: { flexGrow: 1 },
});
