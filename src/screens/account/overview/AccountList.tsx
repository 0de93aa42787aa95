import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { FlatList, RefreshControl, type ListRenderItemInfo } from 'react-native';

import { useDialog } from '../../../components/account/useDialog';
import { CardRow } from '../../../components/layout/Card';
import { useScrollContentStyle } from '../../../components/layout/Screen';
import { useToday } from '../../../core/device/useToday';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import type { ListSectionName } from '../../../features/accounts/application/accountView';
import {
  getItemKey,
  type AccountOverview,
} from '../../../features/accounts/domain/accountOverview';
import { listFees, sumFeeCents, type OwnedFee } from '../../../features/fees/domain/feeList';
import { useRenewalStore } from '../../../features/loans/application/useRenewalStore';
import { listLoans, type OwnedLoan } from '../../../features/loans/domain/loanList';
import {
  listReservations,
  type OwnedReservation,
} from '../../../features/reservations/domain/reservationList';
import { useColors } from '../../../theme/useColors';
import { FeeRow, FeeTotalRow } from '../fees/FeeRow';
import { LoanRow } from '../loans/LoanRow';
import { RenewalBar } from '../loans/RenewalBar';
import { SelectDueLink } from '../loans/SelectDueLink';
import { CancelDialog } from '../reservations/CancelDialog';
import { PauseSheet } from '../reservations/PauseSheet';
import { ReservationRow } from '../reservations/ReservationRow';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';

type Row =
  | ({ type: 'loan' } & OwnedLoan)
  | ({ type: 'reservation' } & OwnedReservation)
  | ({ type: 'fee' } & OwnedFee)
  | { type: 'feeTotal'; cents: number };

function listRows(overviews: readonly AccountOverview[], section: ListSectionName): Row[] {
  switch (section) {
    case 'loans':
      return listLoans(overviews).map((loan) => ({ type: 'loan', ...loan }));
    case 'reservations':
      return listReservations(overviews).map((reservation) => ({
        type: 'reservation',
        ...reservation,
      }));
    case 'fees': {
      const rows = listFees(overviews).map((fee): Row => ({ type: 'fee', ...fee }));
      const cents = sumFeeCents(overviews);
      return rows.length > 0 || cents !== 0 ? [...rows, { type: 'feeTotal', cents }] : [];
    }
  }
}

const getRowKey = (row: Row) =>
  row.type === 'feeTotal' ? row.type : `${row.type}/${getItemKey(row)}`;

interface AccountListProps {
  /** One card, or all cards in the household view. */
  overviews: readonly AccountOverview[];
  section: ListSectionName;
}

/** One virtualized list serves all three sections, so that its header stays mounted. */
export function AccountList({ overviews, section }: AccountListProps) {
  const colors = useColors();
  const today = useToday();
  const { sync } = useAccountServices();
  const listRef = useRef<FlatList<Row>>(null);
  useScrollToTop(listRef);
  const renewalStore = useRenewalStore(overviews);
  const cancelDialog = useDialog<OwnedReservation>();
  const pauseSheet = useDialog<OwnedReservation>();
  const rows = useMemo(() => listRows(overviews, section), [overviews, section]);
  const loans = rows.filter((row) => row.type === 'loan');
  const showsOwner = overviews.length > 1;

  const refresh = useAsyncAction(() => {
    renewalStore.clearOutcomes();
    return Promise.all(overviews.map(({ account }) => sync.syncAccount(account.id)));
  });

  function renderRowContent(row: Row) {
    switch (row.type) {
      case 'loan':
        return (
          <LoanRow
            account={row.account}
            item={row.item}
            showsOwner={showsOwner}
            today={today}
            renewalStore={renewalStore}
          />
        );
      case 'reservation':
        return (
          <ReservationRow
            account={row.account}
            item={row.item}
            showsOwner={showsOwner}
            onCancel={cancelDialog.open}
            onPause={pauseSheet.open}
          />
        );
      case 'fee':
        return <FeeRow account={row.account} item={row.item} showsOwner={showsOwner} />;
      case 'feeTotal':
        return <FeeTotalRow cents={row.cents} />;
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item, index }: ListRenderItemInfo<Row>) => (
          <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
            {renderRowContent(item)}
          </CardRow>
        )}
        windowSize={7}
        contentContainerStyle={useScrollContentStyle()}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.run}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          <ListHeader
            overviews={overviews}
            section={section}
            action={<SelectDueLink loans={loans} renewalStore={renewalStore} />}
          />
        }
        ListFooterComponent={
          <ListFooter overviews={overviews} section={section} isEmpty={rows.length === 0} />
        }
      />
      {loans.length > 0 && (
        <RenewalBar loans={loans} showsOwner={showsOwner} renewalStore={renewalStore} />
      )}
      {cancelDialog.subject && (
        <CancelDialog
          key={cancelDialog.openCount}
          reservation={cancelDialog.subject}
          visible={cancelDialog.isOpen}
          onClose={cancelDialog.close}
        />
      )}
      {pauseSheet.subject && (
        <PauseSheet
          key={`pause-${pauseSheet.openCount}`}
          reservation={pauseSheet.subject}
          visible={pauseSheet.isOpen}
          onClose={pauseSheet.close}
        />
      )}
    </>
  );
}
