import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, NavigationIndependentTree, useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { DAY_ICONS } from '@/constants/day-icons';
import { OuterFocusContext } from '@/hooks/useApiQuery';
import { useStripScroll } from '@/hooks/useStripScroll';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

const Tab = ({ icon, label, active, className, ...props }) => (
  <Pressable
    aria-label={label}
    className={`min-h-14 items-center justify-center gap-0.5 px-2 active:opacity-60 ${className}`}
    {...props}
  >
    <Icon name={active ? icon : `${icon}-outline`} size={24} color={active ? 'tab' : 'muted'} />
    <Text numberOfLines={1} className={`max-w-28 text-xs font-semibold ${active ? 'text-tab' : 'text-muted'}`}>
      {label}
    </Text>
  </Pressable>
);

// The navigator's own bar cannot scroll, and an event may have twenty days.
const DayBar = ({ navigation, insets, days, chosenId, onChoose, onAdd }) => {
  const [strip, onLayoutOf] = useStripScroll(chosenId);
  useEffect(() => navigation.navigate(chosenId), [navigation, chosenId]);

  return (
    <View
      className="flex-row rounded-t-[15px] border border-b-0 border-hairline bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <ScrollView ref={strip} horizontal contentContainerClassName="grow">
        <View role="tablist" aria-label="Days" className="grow flex-row">
          {days.map(({ id, type, label }) => (
            <Tab
              key={id}
              role="tab"
              aria-selected={id === chosenId}
              active={id === chosenId}
              icon={DAY_ICONS[type]}
              label={label}
              className="min-w-[72px] grow"
              onPress={() => onChoose(id)}
              onLayout={onLayoutOf(id)}
            />
          ))}
        </View>
      </ScrollView>
      <Tab
        role="button"
        icon="add-circle"
        label="Add day"
        className="my-1 border-l border-hairline px-3"
        onPress={onAdd}
      />
    </View>
  );
};

/**
 * The day switcher, with `children` as the chosen day's page.
 * It is a navigator apart from the router, or the tab's name would land in the address and break a reload.
 */
export const DayTabs = ({ children, ...bar }) => (
  <OuterFocusContext value={useIsFocused()}>
    <NavigationIndependentTree>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Tabs.Navigator
          initialRouteName={bar.chosenId}
          backBehavior="none"
          screenOptions={SCREEN_OPTIONS}
          tabBar={(props) => <DayBar {...props} {...bar} />}
        >
          {bar.days.map(({ id }) => (
            <Tabs.Screen key={id} name={id}>
              {() => id === bar.chosenId && children}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>
  </OuterFocusContext>
);
