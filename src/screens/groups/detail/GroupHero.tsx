import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../../../libs/common/metrics';
import { withOpacity } from '../../../../libs/common/palette';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, Column, HeroCard, IconButton, Row } from '../../../../libs/components';
import type { Group } from '../../../../libs/domain/groups/group';

interface Props {
  group: Group;
  prayed: number;
  total: number;
}

export function GroupHero({ group, prayed, total }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  return (
    <HeroCard>
      <Row style={styles.heading}>
        <Column fill>
          <AppText variant="prompt" tone="onAccent" role="heading">
            {group.name}
          </AppText>
        </Column>
        <IconButton
          icon="cog-outline"
          tone="onAccent"
          label={t('groups.settings.title')}
          onPress={() => navigate('GroupSettings', { groupId: group.id })}
        />
      </Row>
      {total > 0 && (
        <Column gap="sm">
          <AppText variant="label" tone="onAccent">
            {t('groups.summary', { prayed, total })}
          </AppText>
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${(100 * prayed) / total}%` }]} />
          </View>
        </Column>
      )}
    </HeroCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { marginVertical: -space.sm, marginEnd: -space.sm },
  track: { borderRadius: radius.round, backgroundColor: withOpacity(colors.onAccent, 0.25) },
  progress: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.onAccent },
}));
