import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { AppLogo } from '@/components/AppLogo';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import {
  colors,
  COMPACT_FONT_SCALE_LIMIT,
  contentWidths,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
} from '@/theme';

import { type Tab, TABS } from '../tabs';

interface TabBarProps {
  /** Undefined above a sub-page. */
  activeRouteName?: string;
  onSelect: (tab: Tab) => void;
}

interface TabButtonProps extends Pick<TabBarProps, 'onSelect'> {
  tab: Tab;
  isActive: boolean;
  hasTopNavigation: boolean;
  testID: string | undefined;
}

/** Memoized, because the navigator renders its tab bar three times for one switch. */
const TabButton = memo(function TabButton({
  tab,
  isActive,
  hasTopNavigation,
  testID,
  onSelect,
}: TabButtonProps) {
  const { t } = useTranslation();
  const { labelKey, icon } = tab;
  const activeColor = hasTopNavigation ? 'onAccent' : 'accentText';
  const color = isActive ? activeColor : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      testID={testID}
      style={hasTopNavigation ? [styles.topTab, isActive && styles.activeTopTab] : styles.bottomTab}
      onPress={() => onSelect(tab)}
    >
      <View style={!hasTopNavigation && [styles.iconPill, isActive && styles.activeIconPill]}>
        <Icon name={isActive ? icon : `${icon}-outline`} size={hasTopNavigation ? 17 : 22} color={color} />
      </View>
      <AppText
        variant={hasTopNavigation ? 'label' : 'captionBold'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {t(`common.tabs.${labelKey}`)}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ activeRouteName, onSelect }: TabBarProps) {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { hasTopNavigation } = useLayout();
  const handleSelect = useLatestCallback(onSelect);

  const tabs = TABS.map((tab) => (
    <TabButton
      key={tab.routeName}
      tab={tab}
      isActive={tab.routeName === activeRouteName}
      hasTopNavigation={hasTopNavigation}
      testID={activeRouteName && `tab-${tab.labelKey}`}
      onSelect={handleSelect}
    />
  ));

  if (!hasTopNavigation) {
    return (
      <View role="navigation" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.bottomTabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View role="navigation" style={styles.topBar}>
      <View style={styles.topBarContent}>
        <AppLogo />
        <AppText variant="title">{t('common.appName')}</AppText>
        <View role="tablist" style={styles.topTabs}>
          {tabs}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.inset,
    boxShadow: shadows.tabBar,
  },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
  },
  iconPill: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  activeIconPill: { backgroundColor: colors.accentTint },
  topBar: { alignItems: 'center', backgroundColor: colors.inset },
  topBarContent: {
    width: '100%',
    maxWidth: contentWidths.page,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  topTabs: {
    flexDirection: 'row',
    marginLeft: spacing.xl,
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.group,
  },
  topTab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  activeTopTab: { backgroundColor: colors.accentFill },
});
