import { Fragment, useState, useSyncExternalStore } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { SettingsRow } from '@/components/controls/SettingsGroup';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n/useTranslation';
import { MAX_RECORD_COUNT_PER_PURPOSE } from '@/services/networkLog';

import { Divider, PrivacySection } from './PrivacySection';
import { RequestGroupRow } from './RequestGroupRow';
import { groupRequests } from '../utils/groupRequests';

const INITIAL_GROUP_COUNT = 6;
const GROUP_PAGE_SIZE = 30;

export function NetworkActivitySection() {
  const { t } = useTranslation();
  const { networkLog } = useServices();
  const records = useSyncExternalStore(networkLog.subscribe, networkLog.getRecords);
  const requestCount = useSyncExternalStore(networkLog.subscribe, networkLog.getRequestCount);
  const [visibleGroupCount, setVisibleGroupCount] = useState(INITIAL_GROUP_COUNT);
  const groups = groupRequests(records);

  return (
    <PrivacySection
      testID="network-activity"
      title={t('privacy.activity.title')}
      trailing={
        <AppText variant="label" color="accentText">
          {t('privacy.activity.requestCount', { count: requestCount })}
        </AppText>
      }
      footer={
        <AppText variant="caption" color="secondaryText">
          {t('privacy.activity.description', { limit: MAX_RECORD_COUNT_PER_PURPOSE })}
        </AppText>
      }
    >
      {groups.length === 0 && (
        <SettingsRow
          icon="pulse-outline"
          label={t('privacy.activity.emptyTitle')}
          description={t('privacy.activity.emptyMessage')}
        />
      )}
      {groups.slice(0, visibleGroupCount).map((group, index) => (
        <Fragment key={group.id}>
          {index > 0 && <Divider />}
          <RequestGroupRow group={group} />
        </Fragment>
      ))}
      {groups.length > visibleGroupCount && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t('privacy.activity.showMore')}
            onPress={() => setVisibleGroupCount(visibleGroupCount + GROUP_PAGE_SIZE)}
          />
        </>
      )}
    </PrivacySection>
  );
}
