import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/actions/Chip';
import { CardList } from '../../../components/layout/Card';
import { FactRow } from '../../../components/layout/FactRow';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import type { CatalogTitle, TitleDetails } from '../../../core/api/generated/types.gen';
import { formatSeriesRole, listFacts } from '../../../features/catalog/domain/titles';
import { spacing } from '../../../theme/metrics';
import { useLinkedSearch } from './useLinkedSearch';

/** The bibliographic data. Series, people and subjects start a search. */
export function TitleFacts({ title, details }: { title: CatalogTitle; details: TitleDetails }) {
  const searchFor = useLinkedSearch();
  const facts = listFacts(title, details);
  const { series, people, subjects } = details;

  return (
    <>
      {facts.length > 0 && (
        <>
          <SectionHeader title="Angaben" />
          <CardList>
            {facts.map((fact) => (
              <FactRow key={fact.label} {...fact} />
            ))}
          </CardList>
        </>
      )}
      {series.length + people.length > 0 && (
        <>
          <SectionHeader title="Weiter stöbern" />
          <CardList>
            {series.map(({ name, volume }, index) => (
              <ListRow
                key={`series-${index}`}
                icon="library-outline"
                title={name}
                description={formatSeriesRole(volume)}
                onPress={() => searchFor('title', name)}
              />
            ))}
            {people.map(({ name, role }, index) => (
              <ListRow
                key={`person-${index}`}
                icon="person-outline"
                title={name}
                description={role ?? 'Weitere Titel dieser Person'}
                onPress={() => searchFor('author', name)}
              />
            ))}
          </CardList>
        </>
      )}
      {subjects.length > 0 && (
        <>
          <SectionHeader title="Themen" />
          <View style={styles.subjects}>
            {subjects.map((subject) => (
              <Chip
                key={subject}
                label={subject}
                accessibilityLabel={`Mehr zum Thema ${subject}`}
                onPress={() => searchFor('subject', subject)}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  subjects: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
