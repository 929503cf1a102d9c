import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {CryptoScreen} from '@screens/Crypto/CryptoScreen';
import {HistoryScreen} from '@screens/History/HistoryScreen';
import {HubScreen} from '@screens/Hub/HubScreen';
import {InvestmentsScreen} from '@screens/Investments/InvestmentsScreen';
import {SavingsScreen} from '@screens/Savings/SavingsScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Hub" component={HubScreen} />
      <Tab.Screen name="Savings" component={SavingsScreen} />
      <Tab.Screen name="Crypto" component={CryptoScreen} />
      <Tab.Screen name="Investments" component={InvestmentsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}
