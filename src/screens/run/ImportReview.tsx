import { type ReactNode, useState } from 'react';
import { RadioQuestion } from '../../components/fields/RadioQuestion';
import { FigureClashes } from '../../components/logger/FigureClashes';
import { SessionPreview } from '../../components/logger/SessionPreview';
import { SessionTitle } from '../../components/logger/SessionTitle';
import { Button, Caption, Notice, RadioRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { LoggerSession } from '../../modules/logger/session';
import type { Figure, Figures } from '../../modules/pit/figures';
import { figuresToTake, selectRunHolding } from '../../modules/pit/import/loggedSession';
import type { ReadFile } from '../../modules/pit/import/readPickedFile';
import type { Corrections } from '../../modules/pit/runFacts';
import { timeForRun } from '../../modules/pit/import/sessionTime';
import { describeFailure } from '../../modules/wording/describeLogger';
import { describeRun, describeRunTime } from '../../modules/wording/describeRun';
import type { RunEdit } from './useRunEdit';

interface Props<File> {
  edit: RunEdit;
  file: File;
  figures: Figures;
  onTake: (figures: Partial<Figures>, corrections: Corrections) => void;
  onPickAnother: () => void;
}

function Refusal({ file, onPickAnother, why }: Props<ReadFile> & { why: string }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Caption numberOfLines={1}>{file.name}</Caption>
      <Notice kind="caution" reveals={false} message={why} />
      <Button label={t('logger.chooseAnother')} onPress={onPickAnother} />
    </>
  );
}

function Preview(props: Props<{ name: string; session: LoggerSession }>): ReactNode {
  const { edit, file, figures, onTake } = props;
  const { start, facts } = edit;
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const [session, setSession] = useState(file.session);
  const [replaced, setReplaced] = useState<Figure[]>([]);
  const [ranAt, setRanAt] = useState<string | null>(null);
  const holder = useAppSelector((state) => selectRunHolding(state, session));

  if (holder && !(start.kind === 'saved' && start.run.id === holder.id))
    return (
      <Refusal {...props} why={t('logger.known', { run: describeRun(holder, now, locale) })} />
    );

  const held = { ...figures, logged: facts.logged };
  const { startedAt, others } = timeForRun(session, facts.ranAt, now);

  function take(): void {
    const moved = others.find(({ endedAt }) => endedAt === ranAt);
    onTake(figuresToTake(held, session, replaced), {
      logged: { startedAt: moved?.startedAt ?? startedAt, laps: session.laps },
      ...(moved && { ranAt: moved.endedAt }),
    });
  }

  return (
    <>
      <SessionTitle name={file.name} session={session} startedAt={startedAt} />
      <SessionPreview session={session} onChange={setSession} />
      {others.length > 0 && (
        <RadioQuestion question={t('logger.time.question')}>
          {[...others.map(({ endedAt }) => endedAt), facts.ranAt].map((time) => (
            <RadioRow
              key={time}
              title={t(time === facts.ranAt ? 'logger.time.own' : 'logger.time.file')}
              detail={describeRunTime(time, now, locale)}
              isChecked={time === ranAt}
              onPress={() => setRanAt(time)}
            />
          ))}
        </RadioQuestion>
      )}
      <FigureClashes held={held} session={session} replaced={replaced} onChange={setReplaced} />
      <Button
        kind="primary"
        icon="check"
        label={t('logger.use')}
        disabled={others.length > 0 && ranAt === null}
        onPress={take}
      />
    </>
  );
}

/** What a file would do to the run in the editor, or why it cannot. */
export function ImportReview({ file, ...props }: Props<ReadFile>): ReactNode {
  const locale = useLocale();
  if ('session' in file) return <Preview {...props} file={file} />;
  return <Refusal {...props} file={file} why={describeFailure(file.failure, locale)} />;
}
