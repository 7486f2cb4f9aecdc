import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';

import { type ReportAction, useReportExport } from '../../hooks/useReportExport';
import { reportExporter } from '../../services/reportExporter';

const ACTIONS: ReportAction[] = ['print', 'html', 'csv'];

type Props = { dog: DogRecord; onClose: () => void };

export function ReportSheet({ dog, onClose }: Props): ReactElement {
  const { t } = useTranslation('health');
  const { mutate: runAction, variables: lastAction, isPending, error } = useReportExport(dog.id);
  const { exportMethod } = reportExporter;
  return (
    <ModalSheet onClose={onClose} title={t('report.title')}>
      <Text isSecondary>{t('report.description', { name: dog.name })}</Text>
      <ErrorBanner error={error} />
      {ACTIONS.map((action) => (
        <Button
          icon={action === 'print' ? 'print-outline' : `${exportMethod}-outline`}
          isBusy={isPending && action === lastAction}
          isDisabled={isPending}
          key={action}
          label={t(action === 'print' ? 'report.print' : `report.${exportMethod}.${action}`)}
          onPress={() => runAction(action)}
          variant={action === 'print' ? 'primary' : 'secondary'}
        />
      ))}
    </ModalSheet>
  );
}
