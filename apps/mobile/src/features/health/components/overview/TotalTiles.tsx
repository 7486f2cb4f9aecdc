import type { HealthOverview } from '@roamwell/contracts/healthActivity';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { TileGrid, useTileStyle } from '@/src/components/ui/Tile';
import { Touchable } from '@/src/components/ui/Touchable';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { spacing, useColors } from '@/src/theme';

import { DAILY_TOTALS } from '../../utils/dailyTotals';
import { preventWrapping } from '../../utils/formatHealth';
import { ProgressBar } from '../ProgressBar';
import { GoalSheet } from './GoalSheet';

type Total = (typeof DAILY_TOTALS)[number];
type TileProps = PropsWithChildren<{ total: Total; value: string; isEditable?: boolean }>;

function TotalCard({
  total: { name, icon, tone },
  value,
  isEditable,
  children,
}: TileProps): ReactElement {
  const { t } = useTranslation('health');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={17} tone={tone} />
        <Text style={styles.title} tone={tone} variant="label">
          {t(`totals.${name}`)}
        </Text>
        {isEditable && <Icon name="create-outline" size={18} />}
      </View>
      <Text style={styles.value} variant="title">
        {value}
      </Text>
      {children}
    </Card>
  );
}

type Props = { dog: DogRecord; overview: HealthOverview };

export function TotalTiles({ dog, overview }: Props): ReactElement {
  const { t } = useTranslation(['health', 'charts']);
  const colors = useColors();
  const tileStyle = useTileStyle();
  const isOwner = useIsOwner(dog.householdId);
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const { today, usualSoFar, goalMinutes } = overview;
  const [activeTotal, ...otherTotals] = DAILY_TOTALS;

  function formatTotal({ field, formatValue }: Total): string {
    return today.wearMinutes > 0 ? formatValue(today[field]) : t('charts:noData');
  }

  const goal = t(today.activeMinutes >= goalMinutes ? 'goal.reached' : 'goal.progress', {
    value: activeTotal.formatValue(goalMinutes),
  });
  const activeCard = (
    <TotalCard isEditable={isOwner} total={activeTotal} value={formatTotal(activeTotal)}>
      <Text isSecondary variant="micro">
        {goal}
      </Text>
      <ProgressBar color={colors.accent} fraction={today.activeMinutes / goalMinutes} />
    </TotalCard>
  );

  return (
    <>
      <TileGrid>
        {isOwner ? (
          <Touchable
            aria-label={t('goal.edit', { value: formatTotal(activeTotal), goal })}
            onPress={() => setIsEditingGoal(true)}
            style={tileStyle}
          >
            {activeCard}
          </Touchable>
        ) : (
          <View accessible style={tileStyle}>
            {activeCard}
          </View>
        )}
        {otherTotals.map((total) => (
          <View accessible key={total.name} style={tileStyle}>
            <TotalCard total={total} value={formatTotal(total)}>
              {usualSoFar && (
                <Text isSecondary variant="micro">
                  {t('totals.usualSoFar', {
                    value: preventWrapping(total.formatValue(usualSoFar[total.field])),
                  })}
                </Text>
              )}
            </TotalCard>
          </View>
        ))}
      </TileGrid>
      {isEditingGoal && (
        <GoalSheet dog={dog} onClose={() => setIsEditingGoal(false)} overview={overview} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  title: { flex: 1 },
  // "23 h 59 min" fits on one line of a 320 px screen.
  value: { fontSize: 20 },
});
