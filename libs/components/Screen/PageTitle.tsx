import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NARROW_PHONE, typeScale } from '../../common/metrics';
import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The large title of a tab's first screen. Its children are actions beside it. */
export function PageTitle({ title, subtitle, children }: Props) {
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  return (
    <Row>
      <Column fill>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isNarrow && styles.narrow}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ narrow: { fontSize: typeScale.title.fontSize } });
