import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, NavigationIndependentTree } from '@react-navigation/native';
import { useIsFocused } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { dayName } from '@karibu/rules/spoken-time.js';
import { BarTab } from '@/components/ui/BarTab';
import { DAY_ICONS } from '@/constants/day-icons';
import { OuterFocusContext } from '@/hooks/remote/useApiQuery';
import { useStripScroll } from '@/hooks/ui/useStripScroll';
import { languageOf } from '@/lib/words';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

// The navigator's own bar cannot scroll, and an event may have twenty days.
const DayBar = ({ navigation, insets, days, chosenId, onChoose, onAdd }) => {
  const { t } = useTranslation();
  const [strip, onLayoutOf] = useStripScroll(chosenId);
  useEffect(() => navigation.navigate(chosenId), [navigation, chosenId]);

  return (
    <View
      className="flex-row rounded-t-[15px] border border-b-0 border-hairline bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <ScrollView ref={strip} horizontal contentContainerClassName="grow">
        <View role="tablist" aria-label={t('dashboard.days')} className="grow flex-row">
          {days.map((day) => (
            <BarTab
              key={day.id}
              chosen={day.id === chosenId}
              icon={DAY_ICONS[day.type]}
              label={dayName(day, languageOf(t))}
              className="min-w-[72px] grow"
              onPress={() => onChoose(day.id)}
              onLayout={onLayoutOf(day.id)}
            />
          ))}
        </View>
      </ScrollView>
      <BarTab
        icon="add-circle"
        label={t('dashboard.addDay')}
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
