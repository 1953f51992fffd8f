import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { ImportProblem } from '@mitacho/core/backup/ImportError';

import { Note } from './Note';
import { describeImportProblem } from '../utils/describeImportProblem';

export function ImportProblemDialog({ problem, onClose }: { problem: ImportProblem; onClose: () => void }) {
  const { t } = useTranslation();
  const { title, cause } = describeImportProblem(t, problem);
  const footer = <Button variant="secondary" label={t('backup.problem.acknowledge')} onPress={onClose} />;
  return (
    <BottomSheet isDialog testID="import-problem" title={title} footer={footer} onClose={onClose}>
      <Banner icon="alert-circle-outline" tone="danger" title={cause} />
      <Note text={t('backup.problem.libraryUnchanged')} />
    </BottomSheet>
  );
}
