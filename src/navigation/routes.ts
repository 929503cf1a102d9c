import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CategoryKind, Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import type {Reference} from '@ledger/movementTypes';

/** What a new movement starts with. Its date is always now. */
export type MovementTemplate = Pick<Movement, 'type'> &
  Partial<Omit<Movement, 'id' | 'occurredAt' | 'createdAt' | 'updatedAt'>>;

export type TabParamList = {
  Hub: undefined;
  Savings: undefined;
  Crypto: undefined;
  Investments: undefined;
  History: {filter?: MovementFilter} | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Entry: {
    /** Edits this movement. Otherwise `template` starts a new one. */
    movementId?: string;
    template?: MovementTemplate;
    createdReference?: Reference;
  };
  BalanceCorrection: undefined;
  GoalDetail: {goalId: string};
  GoalForm: {goalId?: string; isOpenedFromEntry?: boolean};
  GoalSpending: {goalId: string};
  AssetDetail: {assetId: string};
  AssetForm: {assetId?: string; isOpenedFromEntry?: boolean};
  ManualPrice: {assetId: string};
  DirectionDetail: {directionId: string};
  DirectionForm: {directionId?: string; isOpenedFromEntry?: boolean};
  DirectionClosing: {directionId: string};
  HistoryFilters: {filter: MovementFilter};
  Insights: undefined;
  Settings: undefined;
  Categories: undefined;
  CategoryForm: {kind: CategoryKind; categoryId?: string};
  Privacy: undefined;
  BackupImport: undefined;
  CsvImport: undefined;
  EraseData: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

// React Navigation's documented way to type useNavigation().
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
