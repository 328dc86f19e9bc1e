import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { space } from '../../common/metrics';
import { themedStyles } from '../../common/theme';
import { useTapGuard } from '../../core/useTapGuard';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Column } from '../Layout/Layout';

interface Props extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** One card of rows with hairlines between them. */
export function RowGroup({ title, footnote, children }: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  const guard = useTapGuard(rows.filter(isValidElement).map(row => row.key));
  return (
    <Column gap="sm">
      {title ? (
        <AppText variant="section" tone="muted" role="heading" style={styles.aside}>
          {title}
        </AppText>
      ) : null}
      <Card style={[styles.card, guard]}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="caption" tone="muted" style={styles.aside}>
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  hairline: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.divider },
  aside: { paddingHorizontal: space.sm },
}));
