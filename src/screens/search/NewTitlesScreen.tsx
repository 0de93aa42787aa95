import { EmptyState } from '../../components/feedback/EmptyState';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useNewTitlesQuery } from '../../features/catalog/application/catalogQueries';
import { PagedTitleList } from './PagedTitleList';

export function NewTitlesScreen() {
  const query = useNewTitlesQuery();
  return (
    <Screen header={<StackHeader title="Neu im Bestand" />}>
      <PagedTitleList
        query={query}
        emptyState={
          <EmptyState
            icon="sparkles-outline"
            title="Keine neuen Titel"
            message="Schauen Sie bald wieder vorbei."
          />
        }
      />
    </Screen>
  );
}
