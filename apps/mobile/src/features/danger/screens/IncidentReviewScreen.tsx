import {
  incidentCauseSchema,
  type IncidentReview,
  incidentReviewSchema,
} from '@roamwell/contracts/incidents';
import { getVetUrgency } from '@roamwell/domain/danger';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { VetNotice } from '@/src/features/vet/components/VetNotice';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { navigateBack } from '@/src/utils/navigateBack';

import { type IncidentProps, IncidentRoute } from '../components/IncidentRoute';
import { InjuryChecklist } from '../components/report/InjuryChecklist';
import { useReviewIncident } from '../hooks/useIncidentChanges';

function ReviewForm({ dog, incident }: IncidentProps): ReactElement {
  const { t } = useTranslation(['danger', 'common']);
  // Only edited fields are held and sent, so that two people's answers do not overwrite each other.
  const [edits, setEdits] = useState<IncidentReview>({});
  const [isTyping, setIsTyping] = useState(false);
  const { injurySigns, cause, note } = { ...incident, ...edits };
  const hasEdits = Object.keys(edits).length > 0;
  const noteError = incidentReviewSchema.safeParse({ note }).error?.issues[0].message;
  const releaseGuard = useDiscardGuard(hasEdits);
  const reviewIncident = useReviewIncident(incident.id);

  function closeForm(): void {
    releaseGuard();
    navigateBack();
  }

  // The notice stays in view from the first sign on, except where the keyboard needs the room.
  const footer = (
    <>
      {injurySigns && injurySigns.length > 0 && !isTyping && (
        <VetNotice dog={dog} urgency={getVetUrgency(injurySigns)} />
      )}
      <ErrorBanner error={reviewIncident.error} />
      <Button
        isBusy={reviewIncident.isPending}
        isDisabled={!hasEdits || noteError !== undefined}
        label={t('common:save')}
        onPress={() => reviewIncident.mutate(edits, { onSuccess: closeForm })}
      />
    </>
  );
  return (
    <Screen footer={footer} header={<TitleBar title={t('review.title')} />}>
      <OfflineBanner message={t('review.offline')} />
      <Text isSecondary>{t('review.instructions', { name: dog.name })}</Text>
      <InjuryChecklist
        onChange={(signs) => {
          setEdits({ ...edits, injurySigns: signs });
          setIsTyping(false);
        }}
        signs={injurySigns}
      />
      <ChoiceGroup
        choices={incidentCauseSchema.options.map((value) => ({
          value,
          label: t(`causes.${value}`),
        }))}
        label={t('review.cause')}
        onChange={(value) => setEdits({ ...edits, cause: value === cause ? null : value })}
        value={cause}
      />
      <TextField
        error={noteError}
        label={t('review.note')}
        multiline
        onBlur={() => setIsTyping(false)}
        onChangeText={(text) => setEdits({ ...edits, note: text })}
        onFocus={() => setIsTyping(true)}
        placeholder={t('review.notePlaceholder')}
        value={note}
      />
    </Screen>
  );
}

export function IncidentReviewScreen(): ReactElement {
  const { t } = useTranslation('danger');
  return <IncidentRoute component={ReviewForm} title={t('review.title')} />;
}
