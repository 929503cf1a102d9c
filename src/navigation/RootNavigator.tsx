import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {DialogProvider} from '@components/organisms/DialogProvider';
import {useSettings} from '@context/settings';
import {AssetDetailScreen} from '@screens/AssetDetail/AssetDetailScreen';
import {AssetFormScreen} from '@screens/AssetForm/AssetFormScreen';
import {BackupImportScreen} from '@screens/BackupImport/BackupImportScreen';
import {BalanceCorrectionScreen} from '@screens/BalanceCorrection/BalanceCorrectionScreen';
import {CategoriesScreen} from '@screens/Categories/CategoriesScreen';
import {CategoryFormScreen} from '@screens/CategoryForm/CategoryFormScreen';
import {CsvImportScreen} from '@screens/CsvImport/CsvImportScreen';
import {DirectionClosingScreen} from '@screens/DirectionClosing/DirectionClosingScreen';
import {DirectionDetailScreen} from '@screens/DirectionDetail/DirectionDetailScreen';
import {DirectionFormScreen} from '@screens/DirectionForm/DirectionFormScreen';
import {EntryScreen} from '@screens/Entry/EntryScreen';
import {EraseDataScreen} from '@screens/EraseData/EraseDataScreen';
import {GoalDetailScreen} from '@screens/GoalDetail/GoalDetailScreen';
import {GoalFormScreen} from '@screens/GoalForm/GoalFormScreen';
import {GoalSpendingScreen} from '@screens/GoalSpending/GoalSpendingScreen';
import {HistoryFiltersScreen} from '@screens/HistoryFilters/HistoryFiltersScreen';
import {InsightsScreen} from '@screens/Insights/InsightsScreen';
import {ManualPriceScreen} from '@screens/ManualPrice/ManualPriceScreen';
import {OnboardingScreen} from '@screens/Onboarding/OnboardingScreen';
import {PrivacyScreen} from '@screens/Privacy/PrivacyScreen';
import {SettingsScreen} from '@screens/Settings/SettingsScreen';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreenLayout({children}: {children: ReactElement}) {
  return <DialogProvider>{children}</DialogProvider>;
}

export function RootNavigator() {
  const {onboarded} = useSettings();
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
          <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
          <Stack.Screen
            name="DirectionDetail"
            component={DirectionDetailScreen}
          />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="CsvImport" component={CsvImportScreen} />
          <Stack.Screen name="EraseData" component={EraseDataScreen} />
          <Stack.Group
            screenOptions={{
              presentation: 'modal',
              animation: 'slide_from_bottom',
            }}>
            <Stack.Screen name="Entry" component={EntryScreen} />
            <Stack.Screen
              name="BalanceCorrection"
              component={BalanceCorrectionScreen}
            />
            <Stack.Screen name="GoalForm" component={GoalFormScreen} />
            <Stack.Screen name="GoalSpending" component={GoalSpendingScreen} />
            <Stack.Screen name="AssetForm" component={AssetFormScreen} />
            <Stack.Screen name="ManualPrice" component={ManualPriceScreen} />
            <Stack.Screen
              name="DirectionForm"
              component={DirectionFormScreen}
            />
            <Stack.Screen
              name="DirectionClosing"
              component={DirectionClosingScreen}
            />
            <Stack.Screen
              name="HistoryFilters"
              component={HistoryFiltersScreen}
            />
            <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes this screen when a restore completes onboarding. */}
      <Stack.Screen
        name="BackupImport"
        component={BackupImportScreen}
        navigationKey={String(onboarded)}
      />
    </Stack.Navigator>
  );
}
