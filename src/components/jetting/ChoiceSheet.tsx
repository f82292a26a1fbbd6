import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { describeNeedle } from '../../modules/wording/describeJetting';
import { type Carb, needleOf, STANDARD_FUEL } from '../../modules/jetting/carb';
import { choicesFor, type ComparedPart, type Swap } from '../../modules/jetting/choices';
import { caveatOf } from '../../modules/jetting/differences';
import type { Parts } from '../../modules/jetting/parts';
import { STANDARD_DENSITY } from '../../modules/weather/air';
import { dotted, matcherFor } from '../../utils/text';
import { SearchList } from '../fields/SearchList';
import { Badge, Button, Caption, Row, Sheet, Text, Touchable } from '../ui';
import { DeltaRow } from './DeltaRow';

/** The list opens this many places leaner than the chosen one, where the useful choices are. */
const LEANER_SHOWN = 3;

interface Props {
  part: ComparedPart;
  carb: Carb;
  parts: Parts;
  onChoose: (carb: Carb) => void;
  onClose: () => void;
}

function Choices({ part, carb, parts, onChoose, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [query, setQuery] = useState('');
  // Air and fuel are the same on both sides of each comparison, so any will do.
  const [choices] = useState(() =>
    choicesFor(part, { carb, fuel: STANDARD_FUEL, airDensity: STANDARD_DENSITY }, parts),
  );
  const isChosen = (choice: Swap): boolean => choice.carb[part] === carb[part];
  const [foldedCount, setFoldedCount] = useState(
    Math.max(0, choices.findIndex(isChosen) - LEANER_SHOWN),
  );

  const matches = matcherFor(query);
  const shown = query
    ? choices.filter((choice) => matches(choice.carb[part]))
    : choices.slice(foldedCount);

  function detailOf({ carb: next }: Swap): string {
    if (part === 'atomiser') return caveatOf(part, carb, next) ? t('caveats.atomiserSeries') : '';
    return dotted(
      next.clipPos !== carb.clipPos && t('choices.clipMoves', { groove: next.clipPos }),
      describeNeedle(needleOf(next), locale),
    );
  }

  return (
    <SearchList
      query={query}
      onQuery={setQuery}
      hint={t('choices.hint')}
      header={
        !query &&
        foldedCount > 0 && (
          <Button
            kind="quiet"
            icon="chevron-up"
            label={t('choices.showLeaner', { count: foldedCount })}
            onPress={() => setFoldedCount(0)}
          />
        )
      }
      items={shown}
      renderItem={(choice) => (
        <Touchable
          style={styles.choice}
          onPress={() => {
            onChoose(choice.carb);
            onClose();
          }}
        >
          <Row>
            <Text variant="figure" style={styles.name}>
              {choice.carb[part]}
            </Text>
            {isChosen(choice) && <Badge label={t('choices.chosen')} />}
            <Caption style={styles.detail}>{detailOf(choice)}</Caption>
          </Row>
          {!isChosen(choice) && <DeltaRow deltas={choice.effect} />}
        </Touchable>
      )}
    />
  );
}

/** Every needle or atomiser at hand, lean to rich, with what each would do. */
export function ChoiceSheet(props: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet holdsList label={t(`choices.${props.part}`)} onClose={props.onClose}>
      <Choices {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACE.xs, padding: SPACE.md },
  name: { flexShrink: 0 },
  detail: { flex: 1, textAlign: 'right' },
});
