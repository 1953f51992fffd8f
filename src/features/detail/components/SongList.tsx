import { AppText } from '@/components/AppText';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectIsOnline } from '@/store/network/networkSlice';
import type { ThemeSong } from '@mitacho/core/catalogue/animeDetail';
import { createNameKey } from '@mitacho/core/search/searchKey';

import { SongRow } from './SongRow';
import { TruncatedList } from './TruncatedList';
import { useSongPreviews } from '../hooks/useSongPreviews';

const getSearchKey = ({ song, artist }: ThemeSong) => createNameKey(`${song} ${artist}`);

export function SongList({ songs }: { songs: ThemeSong[] }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { getPreviewState, getStoreUrl, togglePreview, stopPreviews } = useSongPreviews(songs);
  // The music catalogue's terms require the credit wherever a preview can be played.
  const footnote = (
    <AppText variant="caption" color="secondaryText">
      {t(isOnline ? 'detail.songs.credit' : 'detail.songs.offline')}
    </AppText>
  );
  return (
    <>
      <TruncatedList
        title={t('detail.sections.themeSongs.title')}
        items={songs}
        getSearchKey={getSearchKey}
        sheetFooter={footnote}
        // A hidden song has no stop button.
        onSheetClose={stopPreviews}
        renderItem={(song) => (
          <SongRow
            themeSong={song}
            state={getPreviewState(song)}
            storeUrl={getStoreUrl(song)}
            isOnline={isOnline}
            onToggle={() => togglePreview(song)}
          />
        )}
      />
      {footnote}
    </>
  );
}
