import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, ConfirmSheet, ListRow } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { Group } from '../../../../libs/domain/groups/group';
import { foldText } from '../../../../libs/domain/text';
import { handOverGroup } from '../../../../libs/redux/groups/membership';
import { useGroupMembers } from '../useGroupMembers';

export function HandOverRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [choosing, setChoosing] = useState(false);
  const [heirId, setHeirId] = useState<string | null>(null);
  const candidates = useGroupMembers(group)
    .filter(({ uid, status }) => uid !== group.ownerId && status !== 'blocked')
    .map(({ uid, displayName }) => ({ value: uid, label: displayName }));
  return (
    <>
      <ListRow
        icon="crown"
        hue="violet"
        title={t('groups.handOver.action')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet<string | null>
          title={t('groups.handOver.choose')}
          options={candidates.sort((a, b) => (foldText(a.label) < foldText(b.label) ? -1 : 1))}
          value={heirId}
          onChoose={setHeirId}
          onClose={() => setChoosing(false)}
        />
      )}
      {heirId && (
        <ConfirmSheet
          title={t('groups.handOver.title', { name: group.roster[heirId]?.displayName })}
          body={t('groups.handOver.body')}
          confirmLabel={t('groups.handOver.confirm')}
          onConfirm={() => dispatch(handOverGroup(group.id, heirId))}
          onClose={() => setHeirId(null)}
        />
      )}
    </>
  );
}
