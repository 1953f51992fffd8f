import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { useAnimeDetail } from '@/hooks/useAnimeDetail';
import { useTranslation } from '@/i18n/useTranslation';

import { SequelOffer } from './SequelOffer';

/** An automatic request would tell the server which title was finished, so only a tap sends one. */
export function SequelSection({ animeId }: { animeId: number }) {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const { detail, requestState, retry } = useAnimeDetail(animeId, { isCacheOnly: !isRequested });
  const sequels = detail?.relations.filter(({ relation }) => relation.toLowerCase() === 'sequel') ?? [];
  if (sequels.length > 0)
    return sequels.map((relation) => <SequelOffer key={relation.relatedId} relation={relation} />);
  if (!requestState) return null;

  const isLoading = isRequested && requestState.type === 'loading';
  const hasNoSequel = requestState.type === 'loaded' && !detail?.failedSections.includes('relations');
  return (
    <>
      {isRequested && !isLoading && (
        <AppText role="status" variant="caption" color="secondaryText">
          {t(`entry.completionPrompt.${hasNoSequel ? 'noSequel' : 'sequelFailed'}`)}
        </AppText>
      )}
      {!hasNoSequel && (
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('entry.completionPrompt.findSequel')}
          isBusy={isLoading}
          onPress={isRequested ? retry : () => setIsRequested(true)}
        />
      )}
    </>
  );
}
