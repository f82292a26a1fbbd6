import { createRequiredContext } from './createRequiredContext';

export interface Reply<Answer> {
  label: string;
  value: Answer;
  /**
   * It deletes or overwrites something, so it never appears under the finger that has just tapped.
   * A question's only answer is taken to be so.
   */
  isDestructive?: boolean;
}

export interface Question<Answer> {
  title: string;
  message: string;
  /** The first is the main one. */
  answers: Reply<Answer>[];
  /** Names the way out, where "Cancel" would be unclear. */
  cancelLabel?: string;
}

export interface Confirmation
  extends Omit<Question<never>, 'answers'>, Pick<Reply<never>, 'isDestructive'> {
  confirmLabel: string;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Feedback {
  /** Resolves to `null` when the user backs out. */
  ask: <Answer>(question: Question<Answer>) => Promise<Answer | null>;
  /** Closes the open question as if the user had backed out. */
  withdrawQuestion: () => void;
  /** `null` takes down the toast that is showing. */
  notify: (toast: Toast | null) => void;
}

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('Feedback');

/** Asks a yes-or-no question. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { ask } = useFeedback();
  return async ({ confirmLabel, isDestructive, ...question }) =>
    (await ask({ ...question, answers: [{ label: confirmLabel, value: true, isDestructive }] })) !==
    null;
}
