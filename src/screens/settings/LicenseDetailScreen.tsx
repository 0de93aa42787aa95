import { Card } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import type { StackScreenProps } from '../../navigation/routes';

export function LicenseDetailScreen({ route }: StackScreenProps<'LicenseDetail'>) {
  const { packageName, text } = route.params;
  return (
    <ScrollScreen header={<StackHeader title={packageName} />}>
      <Card>
        <AppText variant="secondary" color="onSurfaceVariant" selectable accessibilityLanguage="en">
          {/* License files are wrapped for 80 columns; only blank lines separate paragraphs. */}
          {text.replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ')}
        </AppText>
      </Card>
    </ScrollScreen>
  );
}
