import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconGlyph } from '../components/Icon';
import { Text } from '../components/Text';
import { commonCopy } from '../i18n/common';
import { useStyles } from './TabBar.styles';
import type { TabParamList } from './types';

const ICON_BY_TAB: Record<keyof TabParamList, IconGlyph> = {
  Path: 'path',
  Practise: 'squares-four',
  Sessions: 'video-camera',
  Progress: 'plant',
  Students: 'users-three',
  Agenda: 'video-camera',
  Availability: 'calendar-dots',
  Programme: 'books',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedName = state.routeNames[state.index];
  return (
    <View style={selectedName === 'Path' && styles.pathBackground}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {(state.routeNames as (keyof TabParamList)[]).map(name => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon glyph={ICON_BY_TAB[name]} size={25} color={color} />
              </View>
              <Text
                variant="badge"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
              >
                {commonCopy.tabNames[name]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
