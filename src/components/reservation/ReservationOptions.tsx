import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../core/format/dates';
import { joinParts } from '../../core/format/text';
import type { ReservationForm } from '../../features/reservations/application/useReservationForm';
import { radii, spacing } from '../../theme/metrics';
import { ErrorBanner } from '../account/ErrorBanner';
import { Banner } from '../feedback/Banner';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { RadioRow } from '../forms/RadioRow';
import { CardList } from '../layout/Card';
import { AppText } from '../text/AppText';

export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function CopyChoice({ form }: { form: ReservationForm }) {
  if (form.copies.length === 0) {
    return <Banner tone="warning" icon="warning" title="Derzeit ist keine Ausgabe vorbestellbar" />;
  }
  return (
    <FieldGroup title="Ausgabe">
      <CardList>
        {form.copies.map((copy) => (
          <RadioRow
            key={copy.copyId}
            label={copy.volume ?? copy.shelfMark}
            description={joinParts([
              copy.branchName,
              copy.dueDate && `entliehen bis ${formatDate(copy.dueDate)}`,
            ])}
            selected={copy.copyId === form.copy?.copyId}
            disabled={form.submission.isPending}
            onPress={() => form.chooseCopy(copy.copyId)}
          />
        ))}
      </CardList>
    </FieldGroup>
  );
}

export function BranchChoice({ form }: { form: ReservationForm }) {
  const { data, error, refetch } = form.branchQuery;
  if (data === undefined && error !== null) {
    return (
      <ErrorBanner title="Abholorte nicht abrufbar" error={error} onRetry={() => void refetch()} />
    );
  }
  if (data?.branches.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="warning"
        title="Kein Abholort verfügbar"
        message="Mit diesem Ausweis lässt sich der Titel derzeit nicht vorbestellen."
      />
    );
  }
  return (
    <FieldGroup title="Abholen in">
      {data === undefined ? (
        <Skeleton accessibilityLabel="Abholorte werden geladen">
          <SkeletonBlock width="100%" height={154} radius={radii.card} />
        </Skeleton>
      ) : (
        <CardList>
          {data.branches.map((branch) => (
            <RadioRow
              key={branch.id}
              label={branch.name}
              selected={branch.id === form.branch?.id}
              disabled={form.submission.isPending}
              onPress={() => form.chooseBranch(branch.id)}
            />
          ))}
        </CardList>
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: 2 },
});
