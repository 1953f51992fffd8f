import { useLocalSearchParams } from 'expo-router';

import NotFoundScreen from '@/components/feedback/NotFoundScreen';
import { animeIdSchema } from '@mitacho/core/primitives';

import { DetailBody } from '../components/DetailBody';
import { DetailLayout } from '../components/DetailLayout';
import { EntryPanel } from '../components/EntryPanel';
import { OfficialLinks } from '../components/OfficialLinks';
import { TitleBlock } from '../components/TitleBlock';
import { TitleFacts } from '../components/TitleFacts';
import { useDetailScreen } from '../hooks/useDetailScreen';

function AnimeDetailView({ animeId }: { animeId: number }) {
  const { query, target, title, isHeaderLoading, isPullPending, refreshOnPull } = useDetailScreen(animeId);
  const { anime } = target;
  return (
    <DetailLayout
      anime={anime}
      title={title}
      isRefreshing={isPullPending}
      onRefresh={refreshOnPull}
      titleBlock={<TitleBlock title={title} titles={anime} isLoading={isHeaderLoading} />}
      facts={anime && <TitleFacts anime={anime} />}
      actions={
        <>
          <EntryPanel target={target} />
          {query.detail && <OfficialLinks detail={query.detail} />}
        </>
      }
    >
      <DetailBody target={target} query={query} />
    </DetailLayout>
  );
}

export default function DetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: animeId } = animeIdSchema.safeParse(/^\d+$/.test(id) ? Number(id) : undefined);
  return animeId ? <AnimeDetailView key={animeId} animeId={animeId} /> : <NotFoundScreen />;
}
