import { Screen, ScreenScrollView } from '@/components/Screen';
import { useTranslation } from '@/i18n/useTranslation';

import { DataActions } from '../components/DataActions';
import { GuaranteeCard } from '../components/GuaranteeCard';
import { NetworkActivitySection } from '../components/NetworkActivitySection';
import { RecipientsSection } from '../components/RecipientsSection';
import { StoredDataSection } from '../components/StoredDataSection';
import { useStorageUsage } from '../hooks/useStorageUsage';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { usage, measureUsage } = useStorageUsage();
  return (
    <Screen isSubPage title={t('privacy.title')}>
      <ScreenScrollView>
        <GuaranteeCard />
        <StoredDataSection usage={usage} onRetry={measureUsage} />
        <RecipientsSection />
        <NetworkActivitySection />
        <DataActions onDataRemoved={measureUsage} />
      </ScreenScrollView>
    </Screen>
  );
}
