import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';

import { Note } from './Note';
import { describeImportProblem } from '../utils/describeImportProblem';
import type { ImportProblem } from '../utils/ImportError';

export function ImportProblemDialog({ problem, onClose }: { problem: ImportProblem; onClose: () => void }) {
  const { t } = useTranslation();
  const { title, cause } = describeImportProblem(t, problem);
  const footer = <Button variant="secondary" label={t('backup.problem.acknowledge')} onPress={onClose} />;
  return (
    <BottomSheet isDialog testID="import-problem" title={title} footer={footer} onClose={onClose}>
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        title={cause}
        message={problem.code === 'malformedJson' ? problem.parserMessage : undefined}
      />
      <Note text={t('backup.problem.libraryUnchanged')} />
    </BottomSheet>
  );
}
