import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SearchCriteria } from '../features/catalog/domain/searchCriteria';
import type { TitleSummary } from '../features/catalog/domain/titles';

export type TabParamList = {
  Search: undefined;
  Wishlist: undefined;
  Account: undefined;
  EMedia: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TitleDetail: {
    titleId: string;
    /** Shown while the full record loads. */
    preview?: TitleSummary;
  };
  /** The results of a linked search, such as a title's author. Back returns to the link. */
  LinkedSearch: { heading: string; criteria: SearchCriteria };
  NewTitles: undefined;
  /** With an `accountId`, asks for the new password of that stored card. */
  AddCard: { accountId: string } | undefined;
  AccountsManager: undefined;
  LibraryCard: undefined;
  LoanDetail: { accountId: string; loanId: string };
  LoanHistory: undefined;
  Settings: undefined;
  Branches: undefined;
  About: undefined;
  Licenses: undefined;
  LicenseDetail: { packageName: string; text: string };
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
