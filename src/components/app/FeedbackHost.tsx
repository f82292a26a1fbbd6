import { type PropsWithChildren, type ReactNode, useMemo, useRef, useState } from 'react';
import { type Feedback, FeedbackContext } from '../../context/feedback';
import { OverlayHost } from '../ui/Overlay';
import { Dialog } from './Dialog';
import { type ShownToast, ToastBar } from './ToastBar';

/** Shows the questions and toasts that any screen asks for through `useFeedback`. */
export function FeedbackHost({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [toast, setToast] = useState<ShownToast | null>(null);
  const withdraw = useRef<() => void>(null);
  const lastId = useRef(0);

  const feedback = useMemo(
    (): Feedback => ({
      ask: (question) =>
        new Promise((resolve) => {
          const answer = (value: Parameters<typeof resolve>[0]): void => {
            withdraw.current = null;
            setDialog(null);
            resolve(value);
          };
          withdraw.current?.();
          withdraw.current = () => answer(null);
          setDialog(<Dialog key={++lastId.current} {...question} onAnswer={answer} />);
        }),
      withdrawQuestion: () => withdraw.current?.(),
      notify: (next) => setToast(next && { ...next, id: ++lastId.current }),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        <ToastBar
          toast={toast}
          onDismiss={(ended) => setToast((shown) => (shown === ended ? null : shown))}
        />
        {dialog}
      </OverlayHost>
    </FeedbackContext>
  );
}
