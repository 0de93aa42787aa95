import { FlatList } from 'react-native';

import { CardRow } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen, useScrollContentStyle } from '../../components/layout/Screen';
import { joinParts } from '../../core/format/text';
import licenses from '../../features/settings/infrastructure/licenses.json';
import type { StackScreenProps } from '../../navigation/routes';

export function LicensesScreen({ navigation }: StackScreenProps<'Licenses'>) {
  const contentStyle = useScrollContentStyle();
  return (
    <Screen header={<StackHeader title="Open-Source-Lizenzen" />}>
      <FlatList
        data={licenses}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        initialNumToRender={14}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === licenses.length - 1}>
            <ListRow
              title={item.name}
              description={joinParts([item.version, item.license])}
              onPress={() =>
                navigation.navigate('LicenseDetail', { packageName: item.name, text: item.text })
              }
            />
          </CardRow>
        )}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
