import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import type { Answer } from '../../modules/jetting/answer';
import {
  describeLeanness,
  describeRemark,
  describeRemedy,
} from '../../modules/wording/describeAdvice';
import { Notice } from '../ui';

/** What must be said with an answer: where it is lean and what to buy, and its remarks. */
export function AnswerNotices({ answer }: { answer: Answer }): ReactNode {
  const locale = useLocale();
  const remarks = answer.remarks.map((remark) => describeRemark(remark, locale));
  return (
    <>
      {answer.isLean && (
        <Notice
          kind="lean"
          message={`${describeLeanness(answer, locale)} ${describeRemedy(answer, locale)}`}
        />
      )}
      {remarks.map((remark, index) => (
        <Notice key={index} kind="caution" reveals={false} message={remark} />
      ))}
    </>
  );
}
