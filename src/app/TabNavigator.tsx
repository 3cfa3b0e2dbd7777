import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {CareScreen} from '../screens/care/CareScreen';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MedicinesScreen} from '../screens/medicines/MedicinesScreen';
import type {TabRoutes} from '../shared/navigation/routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export const TabNavigator = (): ReactElement => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="Medicines" component={MedicinesScreen} />
    <Tabs.Screen name="History" component={HistoryScreen} />
    <Tabs.Screen name="Care" component={CareScreen} />
  </Tabs.Navigator>
);
