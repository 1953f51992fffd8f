import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';

import { IconParagraph } from './IconParagraph';
import { SyncCodeCard } from './SyncCodeCard';

interface SyncCodeSheetProps {
  onReplace: () => void;
  onClose: () => void;
}

export function SyncCodeSheet({ onReplace, onClose }: SyncCodeSheetProps) {
  const { t } = useTranslation();
  const footer = <Button variant="secondary" label={t('sync.code.replace')} onPress={onReplace} />;
  return (
    <BottomSheet title={t('sync.code.title')} footer={footer} onClose={onClose}>
      <SyncCodeCard />
      <IconParagraph icon="phone-portrait-outline" text={t('sync.code.usage')} />
      <IconParagraph icon="lock-closed-outline" text={t('sync.code.securityHint')} />
    </BottomSheet>
  );
}
