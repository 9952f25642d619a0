import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Layers from 'lucide-react-native/icons/layers';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Touchable } from '../components/Touchable.js';
import { translate } from '../i18n/index.js';
import { MAX_CONTENT_WIDTH } from '../theme/layout.js';
import { useStyles, useTheme } from '../theme/ThemeProvider.js';

const ICONS_BY_TAB = {
  DashboardTab: LayoutDashboard,
  ScenariosTab: Layers,
  ReportsTab: Sparkles,
  AccountTab: CircleUserRound,
};
const MAX_BADGE_COUNT = 99;
const MIN_BOTTOM_PADDING = 8;
// iOS has no trait for `tablist` or `tab`. VoiceOver announces tabs when their parent view has the `tabbar` trait.
const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

function TabButton({ routeName, isSelected, unreadCount, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const Icon = ICONS_BY_TAB[routeName];
  const label = translate(`shell.tabs.${routeName}`);
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? translate('shell.tabWithUnread', { label, count: unreadCount }) : label}
      style={styles.tab}
      onPress={onPress}
    >
      <Icon size={24} color={colors[color]} />
      <AppText variant="axis" color={color} style={isSelected && styles.selectedLabel}>
        {label}
      </AppText>
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="axis" color="onAccentFill" isNumeric style={styles.badgeText}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** `unreadCounts` has the badge numbers by route name. The other props come from the bottom tab navigator. */
export function TabBar({ state, navigation, insets, unreadCounts }) {
  const styles = useStyles(createStyles);

  function pressTab(route, isSelected) {
    // The selected tab's stack handles this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          unreadCount={unreadCounts[route.name]}
          onPress={() => pressTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, fonts, radii }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.tabBar,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  tab: { flex: 1, maxWidth: MAX_CONTENT_WIDTH / 4, alignItems: 'center', gap: 4, paddingTop: 12, paddingBottom: 2 },
  selectedLabel: { fontFamily: fonts.semibold },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    alignItems: 'center',
    minWidth: 18,
    marginLeft: 5,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
  badgeText: { fontFamily: fonts.bold },
});
