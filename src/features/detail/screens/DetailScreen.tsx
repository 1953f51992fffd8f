import { useLocalSearchParams } from 'expo-router';

import NotFoundScreen from '@/components/feedback/NotFoundScreen';
import { animeIdSchema } from '@mitacho/core/primitives';

import { DetailBody } from '../components/DetailBody';
import { DetailLayout } from '../components/DetailLayout';
import { EntryPanel } from '../components/EntryPanel';
import { FactPills } from '../components/FactPills';
import { OfficialLinks } from '../components/OfficialLinks';
import { TitleBlock } from '../components/TitleBlock';
import { useDetailScreen } from '../hooks/useDetailScreen';

function AnimeDetailView({ animeId }: { animeId: number }) {
  const { query, target, title, isHeaderLoading } = useDetailScreen(animeId);
  const { anime } = target;
  return (
    <DetailLayout
      anime={anime}
      title={title}
      titleBlock={<TitleBlock title={title} titles={anime} isLoading={isHeaderLoading} />}
      facts={anime && <FactPills anime={anime} />}
      actions={
        <>
          <EntryPanel target={target} />
          {query.detail && <OfficialLinks anime={query.detail.anime} />}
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
