import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, IconButton } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { formatNumber } from '../../../../libs/localization/formats';
import { selectUnreadActivity } from '../../../../libs/redux/community/activitySlice';

export function ActivityBell() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const count = useAppSelector(selectUnreadActivity);
  return (
    <View>
      <IconButton
        tinted
        icon="bell-outline"
        label={
          count > 0 ? t('community.activity.unread', { count }) : t('community.activity.title')
        }
        onPress={() => navigate('Activity')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.mark}>
          <AppText variant="tiny" tone="onAccent" allowFontScaling={false}>
            {formatNumber(count)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
