import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { Avatar, Column, ListRow, Row } from '../../../../libs/components';
import type { Person } from '../../../../libs/domain/community/people';

interface Props extends PropsWithChildren {
  person: Person;
  description?: string;
}

/** Opens a profile. Its child is an action beside the name, or under it where there is no room. */
export function PersonRow({ person: { uid, displayName }, description, children }: Props) {
  const { navigate } = useNavigation();
  return (
    <Row wrap style={styles.row}>
      <Column style={styles.person}>
        <ListRow
          title={displayName}
          description={description}
          leading={<Avatar name={displayName} />}
          trailing={false}
          onPress={() => navigate('Profile', { uid, displayName })}
        />
      </Column>
      {children ? <Column style={styles.action}>{children}</Column> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, justifyContent: 'flex-end' },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  action: { flexShrink: 1, paddingEnd: space.lg, paddingVertical: space.md },
});
