import type { ReactNode } from 'react';
import { radius, shadow, space } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { AppText, Avatar, Column, Row } from '../../../libs/components';
import { formatNumber } from '../../../libs/localization/formats';
import { useCramped } from './useCramped';

interface Props {
  rank: number | null;
  /** Whose initial to show. */
  name: string;
  title: string;
  detail: string;
  /** The member's own row is outlined inside the list, and filled outside it. */
  emphasis?: 'outlined' | 'filled';
  trailing?: ReactNode;
}

export function RankRow({ rank, name, title, detail, emphasis, trailing }: Props) {
  const styles = useStyles();
  const cramped = useCramped();
  const filled = emphasis === 'filled';
  const tone = filled ? 'onAccent' : 'text';
  return (
    <Row
      gap={cramped ? 'sm' : 'md'}
      style={[styles.row, cramped && styles.tight, emphasis && styles[emphasis]]}
    >
      <AppText variant="heading" tone={tone} centered style={styles.rank}>
        {rank === null ? '–' : formatNumber(rank)}
      </AppText>
      {!cramped && (
        <Column style={styles.ring}>
          <Avatar name={name} />
        </Column>
      )}
      <Column fill style={styles.words}>
        <AppText variant="row" tone={tone}>
          {title}
        </AppText>
        <AppText variant="caption" tone={filled ? 'onAccent' : 'muted'}>
          {detail}
        </AppText>
      </Column>
      {!cramped && trailing}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  tight: { paddingVertical: space.xs, paddingHorizontal: space.sm },
  outlined: { borderColor: colors.accent },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  rank: { minWidth: 28, flexShrink: 0, fontVariant: ['tabular-nums'] },
  // Keeps an avatar in the accent's own colour apart from a filled row.
  ring: { padding: 2, borderRadius: radius.round, backgroundColor: colors.card },
  words: { alignItems: 'flex-start' },
}));
