import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Menu } from '../../../libs/components';
import { useAppDispatch, useAppSelector, useSession } from '../../../libs/core/store';
import type { Person } from '../../../libs/domain/community/people';
import type { ReportReason } from '../../../libs/domain/community/report';
import type { Group } from '../../../libs/domain/groups/group';
import type { Thunk } from '../../../libs/redux/core/types';
import { selectMember } from '../../../libs/redux/member/selectors';
import { PersonActionSheet } from '../shared/PersonActionSheet';
import { ReportSheet } from '../shared/ReportSheet';

interface Props {
  title: string;
  group: Group;
  person: Person;
  /** Offered to the group's owner. */
  removal: { title: string; body: string; action: Thunk<Promise<void>> };
  report: { title: string; actionFor(reason: ReportReason): Thunk<Promise<void>> };
}

/** Remove, Report and Block, for a group mate or a request of theirs. */
export function ModerationMenu({ title, group, person, removal, report }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOwner = useSession().account.uid === group.ownerId;
  const blocked = useAppSelector(state => selectMember(state).blockedIds.includes(person.uid));
  const [sheet, setSheet] = useState<'remove' | 'report' | 'block' | 'unblock' | null>(null);
  const close = () => setSheet(null);
  const blockAction = blocked ? 'unblock' : 'block';
  return (
    <>
      <Menu
        title={title}
        items={[
          isOwner && {
            icon: 'minus-circle',
            hue: 'night',
            title: t('groups.remove.action'),
            onPress: () => setSheet('remove'),
          },
          {
            icon: 'flag',
            hue: 'amber',
            title: t('groups.menu.report'),
            onPress: () => setSheet('report'),
          },
          {
            icon: 'cancel',
            hue: 'coral',
            title: t(`groups.menu.${blockAction}`, { name: person.displayName }),
            onPress: () => setSheet(blockAction),
          },
        ]}
      />
      {sheet === 'remove' && (
        <ConfirmSheet
          destructive
          title={removal.title}
          body={removal.body}
          confirmLabel={t('groups.remove.confirm')}
          onConfirm={() => dispatch(removal.action)}
          onClose={close}
        />
      )}
      {sheet === 'report' && (
        <ReportSheet
          title={report.title}
          onSend={reason => dispatch(report.actionFor(reason))}
          onClose={close}
        />
      )}
      {(sheet === 'block' || sheet === 'unblock') && (
        <PersonActionSheet action={sheet} person={person} onClose={close} />
      )}
    </>
  );
}
