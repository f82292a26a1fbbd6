import { type ReactNode, useState } from 'react';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { COLUMN_WIDTH, makeStyles, SPACE, TOUCH_SIZE } from '../../context/theme';
import { type Step, STEPS } from './useSetupForm';

interface Props {
  current: Step;
  unfinished: readonly Step[];
  onChoose: (step: Step) => void;
}

/** The wizard's four pages. One that the user has been to or passed is ticked, or marked. */
export function Steps({ current, unfinished, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const [furthest, setFurthest] = useState(0);
  if (STEPS.indexOf(current) > furthest) setFurthest(STEPS.indexOf(current));

  return (
    <Row role="tablist" gap="xs" align="stretch" wrap style={styles.steps}>
      {STEPS.map((step, index) => {
        const label = t(`setup.steps.${step}`);
        const isCurrent = step === current;
        const isPassed = index <= furthest && !isCurrent;
        const isAtFault = isPassed && unfinished.includes(step);
        const tone = index <= furthest ? 'text' : 'muted';
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={isAtFault ? t('setup.needsAttention', { step: label }) : label}
            onPress={() => onChoose(step)}
            style={[styles.step, isPassed && styles.passed, isCurrent && styles.current]}
          >
            {isPassed && (
              <Icon
                name={isAtFault ? 'alert' : 'check'}
                size={15}
                tone={isAtFault ? 'caution' : 'text'}
              />
            )}
            <Text variant={isCurrent ? 'label' : 'caption'} tone={isCurrent ? 'primary' : tone}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  steps: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.md,
  },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    borderTopWidth: 4,
    borderColor: palette.line,
  },
  passed: { borderColor: palette.brass },
  current: { borderColor: palette.primary },
}));
