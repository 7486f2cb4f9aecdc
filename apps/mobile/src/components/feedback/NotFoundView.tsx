import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { Button } from '@/src/components/ui/Button';
import { navigateBack } from '@/src/utils/navigateBack';

import { MessageView } from './MessageView';

type Props = { title: string; message?: string; action?: { label: string; onPress: () => void } };

/** The state of a link whose page or record does not exist. `action` defaults to Back. */
export function NotFoundView({ title, message, action }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      illustration={<DogIllustration scene="searching" />}
      message={message ?? t('errors.notFound')}
      title={title}
    >
      <Button {...(action ?? { label: t('goBack'), onPress: navigateBack })} />
    </MessageView>
  );
}
