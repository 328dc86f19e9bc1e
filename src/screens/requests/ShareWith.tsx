import { useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SwitchRow } from '../../../libs/components';
import type { RequestForm } from '../../../libs/domain/requests/form';
import { useLive } from '../../../libs/core/useLive';
import { useAppSelector } from '../../../libs/core/store';
import { selectGroups, selectUnsavedGroupIds } from '../../../libs/redux/groups/selectors';
import { watchGroups } from '../../../libs/redux/groups/watchGroups';
import { selectMember } from '../../../libs/redux/member/selectors';

interface Props {
  control: Control<RequestForm>;
  removedFrom: string[];
}

export function ShareWith({ control, removedFrom }: Props) {
  const { t } = useTranslation();
  const groups = useAppSelector(selectGroups);
  const { blockedIds } = useAppSelector(selectMember);
  const unsavedIds = useAppSelector(selectUnsavedGroupIds);
  // Only names are needed here, so a group that the phone already holds costs no read.
  useLive(useMemo(() => watchGroups(unsavedIds), [unsavedIds]));
  const { value: chosen, onChange } = useController({ control, name: 'groupIds' }).field;
  if (groups.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={t('requests.editor.share')}
      footnote={t(chosen.length > 0 ? 'requests.editor.seenBy' : 'requests.editor.staysPrivate')}
    >
      {groups.map(({ id, name, ownerId }) =>
        removedFrom.includes(id) ? (
          <ListRow key={id} title={name} description={t('requests.editor.removedHere')} />
        ) : blockedIds.includes(ownerId) ? (
          <ListRow key={id} title={name} description={t('requests.editor.ownerBlocked')} />
        ) : (
          <SwitchRow
            key={id}
            title={name}
            value={chosen.includes(id)}
            onChange={on => onChange(on ? [...chosen, id] : chosen.filter(other => other !== id))}
          />
        ),
      )}
    </RowGroup>
  );
}
