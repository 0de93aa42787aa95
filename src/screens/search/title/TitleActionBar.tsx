import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/actions/Button';
import { useOpenInBrowser } from '../../../components/actions/useOpenInBrowser';
import { useBottomInset } from '../../../components/layout/Screen';
import { ReserveButton } from '../../../components/reservation/ReserveButton';
import type { TitleWithCopies } from '../../../core/api/generated/types.gen';
import { usePortalUrl } from '../../../features/library/application/LibraryContext';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/useColors';

export function TitleActionBar({ detail }: { detail: TitleWithCopies }) {
  const colors = useColors();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const portalUrl = usePortalUrl();
  const openInBrowser = useOpenInBrowser();
  const { title } = detail;
  if (!title.reservable && !title.isDigital) {
    return null;
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {title.reservable && <ReserveButton detail={detail} />}
      {title.isDigital && (
        <Button
          label="In E-Medien öffnen"
          icon="open-outline"
          onPress={() => openInBrowser(title.portalUrl ?? portalUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
