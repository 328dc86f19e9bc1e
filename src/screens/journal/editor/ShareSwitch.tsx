import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ConfirmSheet, SwitchRow } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { Draft } from '../../../../libs/domain/journal/draft';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { draftChanged } from '../../../../libs/redux/journal/draftsSlice';
import { selectMember, selectToday } from '../../../../libs/redux/member/selectors';

function useAudience() {
  const { t } = useTranslation();
  const isPrivate = useAppSelector(state => selectMember(state).isPrivate);
  return t(isPrivate ? 'journal.editor.audiencePrivate' : 'journal.editor.audiencePublic');
}

export function AudienceNote() {
  return (
    <AppText variant="caption" tone="muted">
      {useAudience()}
    </AppText>
  );
}

/** Asks first, unless the words are new today or are on the feed already. */
export function ShareSwitch({ draft, saved }: { draft: Draft; saved: Reflection | undefined }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const audience = useAudience();
  const [asking, setAsking] = useState(false);
  const wasPrivate = saved ? !saved.shared : draft.localDate < today;
  const setShared = (shared: boolean) => dispatch(draftChanged({ id: draft.id, shared }));
  return (
    <>
      <SwitchRow
        title={t('journal.editor.share')}
        value={draft.shared}
        onChange={shared => (shared && wasPrivate ? setAsking(true) : setShared(shared))}
      />
      {asking && (
        <ConfirmSheet
          title={t('journal.editor.shareQuestion')}
          body={audience}
          confirmLabel={t('journal.editor.shareConfirm')}
          onConfirm={() => setShared(true)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
