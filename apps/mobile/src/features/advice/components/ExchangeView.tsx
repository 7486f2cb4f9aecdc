import { containsPlan, isUrgentQuestion } from '@roamwell/domain/advice';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Markdown } from '@/src/components/markdown/Markdown';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { VetNotice } from '@/src/features/vet/components/VetNotice';
import { createThemedStyles, radius, spacing } from '@/src/theme';
import { formatDateTime } from '@/src/utils/formatTime';

import type { Exchange } from '../hooks/useChat';
import { SaveButton } from './SaveButton';

const SOURCE_ICONS = {
  calculated: 'calculator-outline',
  languageModel: 'sparkles-outline',
} as const;

type Props = Exchange & { dog: DogRecord };

export function ExchangeView({ dog, question, answer }: Props): ReactElement {
  const { t } = useTranslation('advice');
  const styles = useStyles();
  const { people, role, timeZone } = useHousehold(dog.householdId);
  const isOwnQuestion = question.userId === useAccount().user.id;
  const isUrgent = useMemo(
    () => isUrgentQuestion(question.text, dog.name),
    [question.text, dog.name],
  );
  const authorName =
    people.find(({ id }) => id === question.userId)?.displayName ?? t('chat.formerMember');
  const time = formatDateTime(question.ts, timeZone);
  const source = answer.source!;
  const isGenericAnswer = source === 'calculated' && !containsPlan(answer.text);
  return (
    <>
      <View style={styles.question}>
        <Text isSecondary variant="micro">
          {isOwnQuestion ? time : t('chat.byline', { name: authorName, time })}
        </Text>
        <View style={styles.bubble}>
          <Text selectable style={styles.questionText}>
            {question.text}
          </Text>
        </View>
      </View>
      {isUrgent && <VetNotice dog={dog} urgency="emergency" />}
      <Card style={styles.answer} testID="advice-answer">
        {!isGenericAnswer && (
          <View style={styles.source}>
            <Icon name={SOURCE_ICONS[source]} size={16} tone="primary" />
            <Text style={styles.sourceText} tone="primary" variant="micro">
              {t(`chat.sources.${source}`, { name: dog.name })}
            </Text>
          </View>
        )}
        <Markdown text={answer.text} />
        {role === 'owner' && !isGenericAnswer && <SaveButton answer={answer} question={question} />}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answer: { borderTopLeftRadius: spacing.xs, gap: spacing.md },
  bubble: {
    backgroundColor: colors.primary,
    borderBottomRightRadius: spacing.xs,
    borderRadius: radius.lg,
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  question: { alignItems: 'flex-end', gap: spacing.xs },
  questionText: { color: colors.onPrimary },
  source: { flexDirection: 'row', gap: spacing.xs, marginBottom: -spacing.xs },
  sourceText: { flex: 1 },
}));
