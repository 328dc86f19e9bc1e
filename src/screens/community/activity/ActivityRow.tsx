import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../libs/components';
import type { ActivityEntry } from '../../../../libs/domain/community/activity';
import { formatList } from '../../../../libs/localization/formats';
import { PersonRow } from '../people/PersonRow';
import { RequestButtons } from '../people/RequestButtons';
import { useTimeAgo } from '../../shared/useTimeAgo';

export function ActivityRow({
  entry: { kind, actorId, actorName, createdAt },
}: {
  entry: ActivityEntry;
}) {
  const { t } = useTranslation();
  const timeAgo = useTimeAgo();
  const description = formatList(
    [t(`community.activity.kinds.${kind}`), timeAgo(createdAt)],
    'dot',
  );
  if (kind === 'takedown' || kind === 'requestTakedown') {
    return (
      <ListRow
        icon="shield-alert"
        hue="amber"
        title={t(`community.activity.${kind}Title`)}
        description={description}
      />
    );
  }
  const person = { uid: actorId, displayName: actorName };
  return (
    <PersonRow person={person} description={description}>
      {kind === 'request' && <RequestButtons person={person} />}
    </PersonRow>
  );
}
