import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { NARROW_PHONE, radius, space, typeScale } from '../../libs/common/metrics';
import { themedStyles } from '../../libs/common/theme';
import { AppText, Icon, Touchable } from '../../libs/components';
import { useAppSelector } from '../../libs/core/store';
import { selectUnreadActivity } from '../../libs/redux/community/activitySlice';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  const unread = useAppSelector(selectUnreadActivity);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'muted';
        const label = t(`common.tabs.${name}`);
        const marked = name === 'Community' && unread > 0;
        const open = () => {
          // A tab's stack hears this, and returns to its first screen on a second tap.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={name}
            // VoiceOver has no tab role, and would read one as a plain label.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={selected}
            label={marked ? t('community.activity.unreadTab', { label }) : label}
            repeats
            onPress={open}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} size={26} tone={tone} />
              {marked && <View style={styles.mark} />}
            </View>
            <AppText
              variant="tiny"
              tone={tone}
              numberOfLines={1}
              allowFontScaling={false}
              style={isNarrow && styles.narrowLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  tab: { flexGrow: 1, minWidth: '18%', alignItems: 'center', gap: 2, paddingVertical: space.sm },
  narrowLabel: { fontSize: typeScale.tiny.fontSize },
  mark: {
    position: 'absolute',
    top: 0,
    end: -6,
    width: 9,
    height: 9,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
