import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../components/AppText';
import {CountBadge, formatBadgeCount} from '../components/CountBadge';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {useTabBarOffset} from '../components/useBottomPadding';
import {createStyles, sizes} from '../theme';
import type {TabRoutes} from './routes';
import {TabBarScrim} from './TabBarScrim';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Tracks: 'flag-checkered',
  Notices: 'bell',
  MyTracks: 'shovel',
  Moderation: 'shield-check',
  Settings: 'cog',
};

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();

  return (
    <>
      <TabBarScrim height={bottom + sizes.tabBar} />
      <View role="tablist" style={[styles.bar, {bottom}]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const label = t(`common.tabs.${name}`);
          const count = Number(descriptors[route.key].options.tabBarBadge ?? 0);
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                count > 0
                  ? t('common.tabWithCount', {
                      label,
                      badge: formatBadgeCount(count),
                    })
                  : label
              }
              onPress={() => {
                // useScrollToTop listens for this event.
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={styles.tab}>
              <View style={[styles.disc, isSelected && styles.selectedDisc]}>
                <Icon
                  name={TAB_ICONS[name]}
                  color={isSelected ? 'brand' : 'text'}
                />
                <CountBadge count={count} style={styles.badge} />
              </View>
              <AppText
                variant="pill"
                allowFontScaling={false}
                numberOfLines={1}
                style={!isSelected && styles.idleLabel}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({colors, radii, shadows, spacing}) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedDisc: {backgroundColor: colors.white},
  badge: {position: 'absolute', top: -2, left: 20},
  idleLabel: {fontWeight: '500'},
}));
