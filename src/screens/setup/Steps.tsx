import { type ReactNode, useState } from 'react';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { COLUMN_WIDTH, makeStyles, SPACE, TOUCH_SIZE } from '../../context/theme';
import { type Step, STEPS } from '../../modules/forms/setupForm';
import { useWizard } from './WizardProvider';

const LOOKS = {
  current: { icon: 'record-circle-outline', tone: 'primary' },
  done: { icon: 'check', tone: 'text' },
  atFault: { icon: 'alert', tone: 'caution' },
  ahead: { icon: 'circle-outline', tone: 'muted' },
} as const;

/** The wizard's four pages. One that the user has been to or passed is ticked, or marked. */
export function Steps(): ReactNode {
  const { step: current, draft, turn } = useWizard();
  const { unfinished, hasTrack } = draft;
  const styles = useStyles();
  const { t } = useLocale();
  const [furthest, setFurthest] = useState(0);
  if (STEPS.indexOf(current) > furthest) setFurthest(STEPS.indexOf(current));

  function stateOf(step: Step, index: number): keyof typeof LOOKS {
    if (step === current) return 'current';
    if (index > furthest) return 'ahead';
    if (unfinished.includes(step)) return 'atFault';
    // The track is optional, so its page can be in order and still empty.
    return step === 'track' && !hasTrack ? 'ahead' : 'done';
  }

  return (
    <Row role="tablist" gap="xs" align="stretch" wrap style={styles.steps}>
      {STEPS.map((step, index) => {
        const label = t(`setup.steps.${step}`);
        const state = stateOf(step, index);
        const { icon, tone } = LOOKS[state];
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={state === 'current'}
            aria-label={
              state === 'atFault' || state === 'done'
                ? t(`setup.stepStates.${state}`, { step: label })
                : label
            }
            onPress={() => turn(step)}
            style={[
              styles.step,
              state !== 'ahead' && styles.passed,
              state === 'current' && styles.current,
            ]}
          >
            <Icon name={icon} size={14} tone={tone} />
            <Text variant="label" tone={tone}>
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
