import type { Dog } from '@roamwell/contracts/dogs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { DogDangerModeSection } from '@/src/features/danger/components/settings/DangerModeSections';
import { TodayTotals } from '@/src/features/health/components/TodayTotals';
import { HistoryLink } from '@/src/features/history/components/HistoryLink';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';

import { CollarSection } from '../components/detail/CollarSection';
import { DeleteDogButton } from '../components/detail/DeleteDogButton';
import { FeedbackLogSection } from '../components/detail/FeedbackLogSection';
import { FenceFeedbackSection } from '../components/detail/FenceFeedbackSection';
import { LiveStateSection } from '../components/detail/LiveStateSection';
import { NoCollarSection } from '../components/detail/NoCollarSection';
import { PauseControl } from '../components/detail/PauseControl';
import { ProfileSection } from '../components/detail/ProfileSection';
import { DogRoute } from '../components/DogRoute';

type Props = { dog: Dog };

function DogDetail({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const isOwner = useIsOwner(dog.householdId);
  const editButton = isOwner && (
    <IconButton
      icon="create-outline"
      label={t('detail.edit')}
      onPress={() => router.push(`/dogs/${dog.id}/edit`)}
    />
  );
  const pairButton = isOwner && (
    <Button
      icon="link-outline"
      label={t('collar.pair')}
      onPress={() => router.push(`/dogs/${dog.id}/pair`)}
    />
  );
  return (
    <Screen
      footer={dog.collarId ? <PauseControl dog={dog} /> : pairButton}
      header={<TitleBar action={editButton} title={t('detail.title')} />}
    >
      <OfflineBanner />
      <ProfileSection dog={dog} />
      {dog.collarId ? <LiveStateSection dog={dog} /> : <NoCollarSection />}
      <HistoryLink dogId={dog.id} />
      {dog.collarId && <TodayTotals dog={dog} />}
      <FenceFeedbackSection dog={dog} />
      <FeedbackLogSection dog={dog} />
      <DogDangerModeSection dog={dog} />
      <CollarSection dog={dog} />
      {isOwner && <DeleteDogButton dog={dog} />}
    </Screen>
  );
}

export function DogDetailScreen(): ReactElement {
  const { t } = useTranslation('dogs');
  return <DogRoute title={t('detail.title')}>{(dog) => <DogDetail dog={dog} />}</DogRoute>;
}
