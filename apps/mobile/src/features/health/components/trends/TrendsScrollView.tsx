import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Section } from '@/src/components/layout/Section';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { spacing } from '@/src/theme';

import { usePeriod } from '../../hooks/usePeriod';
import { PeriodCharts } from './PeriodCharts';
import { PeriodControls } from './PeriodControls';

const CONTROLS_CHILD_INDEX = 1;
/** A browser's scroll anchoring would push the inserted timeline out of view. Phones ignore it. */
const SCROLL_VIEW_STYLE = { flex: 1, overflowAnchor: 'none' };

/** `header` and `footer` are elements, so that a change of period does not re-render them. */
type Props = { dog: DogRecord; header: ReactNode; footer: ReactNode };

/** The charts, with period controls that stay in view on screens that have the room. */
export function TrendsScrollView({ dog, header, footer }: Props): ReactElement {
  const { t } = useTranslation('health');
  const period = usePeriod(dog);
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const hasTrends = dog.collarId !== null || !!period.query.data?.firstDate || period.hasNextPage;

  function openDay(date: string): void {
    period.selectPeriod('day', date);
    scrollViewRef.current?.scrollTo({ y: headerSize?.height, animated: false });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      ref={scrollViewRef}
      stickyHeaderIndices={isShortWindow ? undefined : [CONTROLS_CHILD_INDEX]}
      style={SCROLL_VIEW_STYLE}
      tabIndex={0}
    >
      <View onLayout={handleHeaderLayout} style={[styles.block, styles.header]}>
        {header}
        {hasTrends && <Section title={t('period.title')} />}
      </View>
      <View>
        <FontScaleLimit>{hasTrends && <PeriodControls period={period} />}</FontScaleLimit>
      </View>
      <View style={[styles.block, styles.body]}>
        {hasTrends && <PeriodCharts dogId={dog.id} onOpenDay={openDay} query={period.query} />}
        {footer}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  body: { paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});
