import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../../../libs/common/metrics';
import { themedStyles, useTheme } from '../../../../libs/common/theme';
import { AppText, Avatar, Card, Column, Flame, Icon, ListRow } from '../../../../libs/components';
import { useSession } from '../../../../libs/core/store';
import type { Group } from '../../../../libs/domain/groups/group';
import { showsProgress, type GroupMember } from '../../../../libs/domain/groups/roster';
import { formatList, formatNumber } from '../../../../libs/localization/formats';
import { MemberMenu } from './MemberMenu';

export function MemberRow({ member, group }: { member: GroupMember; group: Group }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { uid, displayName, status, streak } = member;
  const own = useSession().account.uid === uid;
  const prayed = status === 'prayedToday';
  const showsStreak = showsProgress(member);
  const details = [
    t(`groups.detail.${status}`),
    own && t('groups.detail.you'),
    uid === group.ownerId && t('groups.detail.owner'),
  ];
  const spoken = [
    displayName,
    ...details,
    showsStreak && t('groups.detail.streak', { count: streak }),
  ];
  return (
    <Card tile style={styles.card}>
      <Column fill>
        <ListRow
          leading={
            <View>
              <Avatar name={displayName} />
              {prayed && (
                <View style={styles.tick}>
                  <Icon name="check-circle" size={18} tone="success" />
                </View>
              )}
            </View>
          }
          title={displayName}
          description={formatList(details, 'dot')}
          accessibilityLabel={formatList(spoken, 'comma')}
          trailing={
            showsStreak && (
              <Column centered>
                <Flame size={22} color={prayed ? undefined : colors.outline} />
                <AppText variant="label">{formatNumber(streak)}</AppText>
              </Column>
            )
          }
          onPress={() => navigate('Profile', { uid, displayName })}
        />
      </Column>
      <View style={styles.end}>
        {!own && <MemberMenu key={uid} member={member} group={group} />}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: space.sm, padding: 0, gap: 0 },
  tick: {
    position: 'absolute',
    end: -space.xs,
    bottom: -space.xs,
    padding: 1,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  end: { width: TOUCH_TARGET, alignItems: 'center', marginStart: -space.sm, marginEnd: space.xs },
}));
