import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CatalogTitle } from '../core/api/generated/types.gen';
import type { SearchCriteria } from '../features/catalog/domain/searchCriteria';

export type TabParamList = {
  Search: undefined;
  Wishlist: undefined;
  Account: { accountId?: string; section?: 'loans' | 'reservations' | 'fees' } | undefined;
  EMedia: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TitleDetail: {
    titleId: string;
    /** Shown while the full record loads. */
    preview?: CatalogTitle;
    showReservationSheet?: boolean;
  };
  /** The results of a linked search, such as a title's author. Back returns to the link. */
  LinkedSearch: { heading: string; criteria: SearchCriteria };
  NewTitles: undefined;
  AddCard:
    | undefined
    /** After signing in, returns to the title and opens its reservation sheet. */
    | { mode: 'reserve'; titleId: string }
    | { mode: 'newPassword'; accountId: string };
  AccountsManager: undefined;
  LibraryCard: { accountId?: string } | undefined;
  LoanDetail: { accountId: string; loanId: string };
  LoanHistory: { accountId: string };
  Settings: undefined;
  Branches: undefined;
  About: undefined;
  Licenses: undefined;
  LicenseDetail: { packageName: string; version: string };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation() by declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
