import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { Person } from '../../../../libs/domain/community/people';
import { errorText } from '../../../../libs/localization';
import { answerFollowRequest } from '../../../../libs/redux/community/people';
import { notify } from '../../../../libs/redux/core/notices';

const ANSWERS = ['decline', 'accept'] as const;

type Answer = (typeof ANSWERS)[number];

export function RequestButtons({ person }: { person: Person }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sending, setSending] = useState<Answer | null>(null);

  async function send(answer: Answer) {
    setSending(answer);
    await dispatch(answerFollowRequest(person.uid, answer === 'accept')).catch((error: unknown) =>
      dispatch(notify({ text: errorText(error), tone: 'error' })),
    );
    setSending(null);
  }

  return (
    <Row wrap centered>
      {ANSWERS.map(answer => (
        <Button
          key={answer}
          compact
          kind={answer === 'accept' ? 'primary' : 'secondary'}
          label={t(`community.request.${answer}`)}
          accessibilityLabel={t(`community.request.${answer}Spoken`, { name: person.displayName })}
          busy={sending === answer}
          disabled={sending !== null && sending !== answer}
          onPress={() => send(answer)}
        />
      ))}
    </Row>
  );
}
