import { Children, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { Row, usePagePadding } from '../../../libs/components';

/** The part of a page that scrolls. */
export function PageBody({ children }: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

/** Buttons that stay under the thumb, however long the page is. */
export function PageButtons({ children }: PropsWithChildren) {
  return (
    <Row style={[usePagePadding(), styles.buttons]}>
      {Children.map(children, button => button && <View style={styles.button}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  buttons: { paddingTop: space.sm },
  button: { flex: 1 },
});
