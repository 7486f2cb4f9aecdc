import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { useIsOffline } from '@/src/services/connectivity';

import { useResumeFeedback } from '../../hooks/useIncidentChanges';

type Props = { dog: Dog; eventId: string };

export function ResumeControl({ dog, eventId }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const isOwner = useIsOwner(dog.householdId);
  const isOffline = useIsOffline();
  const resumeFeedback = useResumeFeedback(dog.id);
  return (
    <>
      <Text isSecondary variant="caption">
        {isOwner ? t('feedback.resumeHint', { name: dog.name }) : t('feedback.memberHint')}
      </Text>
      <ErrorBanner error={resumeFeedback.error} />
      {isOwner && (
        <Button
          icon="shield-checkmark-outline"
          isBusy={resumeFeedback.isPending}
          isDisabled={isOffline}
          label={t('feedback.resume')}
          onPress={() => resumeFeedback.mutate(eventId)}
          variant="neutral"
        />
      )}
    </>
  );
}
