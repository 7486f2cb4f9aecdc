import type { Polygon } from '@roamwell/contracts/fences';
import { computeDistanceM, offsetPosition, type Position } from '@roamwell/domain/geometry';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { spacing } from '@/src/theme';
import { formatDistance, METERS_PER_FOOT } from '@/src/utils/formatUnits';

import type { FenceCamera } from '../../hooks/useFenceCamera';
import type { DraftStore } from '../../stores/draftStore';
import { createEdgeHandle } from '../../utils/handles';
import { convertToPosition, convertToVertex, getRingVertex } from '../../utils/vertices';

/** Gives a square of about one acre. */
const SQUARE_HALF_SIDE_M = 32;
const SQUARE_VERTEX_SIGNS = [
  [-1, 1],
  [1, 1],
  [1, -1],
  [-1, -1],
];
const STEPS_M = {
  metric: [5, 25, 100, 1],
  imperial: [15, 75, 300, 3].map((feet) => feet * METERS_PER_FOOT),
};
const DIRECTIONS = [
  { name: 'west', icon: 'arrow-back', east: -1, north: 0 },
  { name: 'north', icon: 'arrow-up', east: 0, north: 1 },
  { name: 'south', icon: 'arrow-down', east: 0, north: -1 },
  { name: 'east', icon: 'arrow-forward', east: 1, north: 0 },
] as const;

function createSquare(center: Position): Polygon {
  return SQUARE_VERTEX_SIGNS.map(([east, north]) =>
    convertToVertex(offsetPosition(center, east * SQUARE_HALF_SIDE_M, north * SQUARE_HALF_SIDE_M)),
  );
}

type Props = {
  draft: DraftStore;
  camera: FenceCamera;
  invalidIndexes: number[] | undefined;
  onDone: () => void;
};

/** Every edit as a button, for screen readers, keyboards and exact placement. */
export function VertexControls({ draft, camera, invalidIndexes, onDone }: Props): ReactElement {
  const { t } = useTranslation(['fences', 'common']);
  const { units } = useAccount().user;
  const polygon = useStore(draft, (state) => state.polygon);
  const index = useStore(draft, (state) => state.selectedIndex ?? 0);
  const [stepIndex, setStepIndex] = useState(0);
  const stepM = STEPS_M[units][stepIndex];
  const distance = formatDistance(stepM, units);
  const isEmpty = polygon.length === 0;

  function revealSelection(): void {
    const state = draft.getState();
    camera.revealVertices([state.polygon[state.selectedIndex ?? 0]], false);
  }

  function selectNeighbor(offset: number): void {
    draft.setState({ selectedIndex: (index + offset + polygon.length) % polygon.length });
    revealSelection();
  }

  function moveVertex(east: number, north: number): void {
    const position = offsetPosition(convertToPosition(polygon[index]), east * stepM, north * stepM);
    draft.getState().changeVertex({ index, isInsertion: false, vertex: convertToVertex(position) });
    revealSelection();
  }

  function addVertices(): void {
    const { changeVertex, replacePolygon } = draft.getState();
    if (isEmpty) replacePolygon(createSquare(camera.viewportStore.getState().camera), 0);
    else changeVertex(createEdgeHandle(polygon, index));
    revealSelection();
  }

  function describeVertex(): string {
    if (isEmpty) return t('controls.emptyHint');
    if (invalidIndexes?.includes(index)) return t('controls.invalid');
    const [start, end] = [polygon[index], getRingVertex(polygon, index + 1)].map(convertToPosition);
    return t('controls.edgeLength', {
      distance: formatDistance(computeDistanceM(start, end), units),
    });
  }

  const title = isEmpty
    ? t('controls.empty')
    : t('controls.position', { number: index + 1, total: polygon.length });
  const description = describeVertex();

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          isDisabled={isEmpty}
          label={t('controls.previous')}
          onPress={() => selectNeighbor(-1)}
        />
        <LiveRegion style={styles.fill} textParts={[title, description]}>
          <Text isCentered variant="strong">
            {title}
          </Text>
          <Text isCentered isSecondary variant="caption">
            {description}
          </Text>
        </LiveRegion>
        <IconButton
          icon="chevron-forward"
          isDisabled={isEmpty}
          label={t('controls.next')}
          onPress={() => selectNeighbor(1)}
        />
      </View>
      <View style={styles.row}>
        {DIRECTIONS.map(({ name, icon, east, north }) => (
          <IconButton
            icon={icon}
            isDisabled={isEmpty}
            key={name}
            label={t(`controls.move.${name}`, { distance })}
            onPress={() => moveVertex(east, north)}
          />
        ))}
        <Button
          accessibilityLabel={t('controls.step', { distance })}
          icon="footsteps-outline"
          isCompact
          label={distance}
          onPress={() => setStepIndex((stepIndex + 1) % STEPS_M[units].length)}
          style={styles.step}
          variant="neutral"
        />
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          isCompact
          label={t(isEmpty ? 'controls.addSquare' : 'controls.add')}
          onPress={addVertices}
          style={styles.action}
          variant="secondary"
        />
        <Button
          accessibilityLabel={t('controls.remove')}
          isCompact
          isDisabled={isEmpty}
          label={t('common:delete')}
          onPress={() => draft.getState().removeVertex(index)}
          style={styles.action}
          variant="destructive"
        />
        <Button isCompact label={t('common:done')} onPress={onDone} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexWrap: 'wrap', gap: spacing.sm },
  fill: { flex: 1 },
  // As tall as `DetailsPanel`, which it replaces.
  panel: { gap: 11 },
  row: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  step: { flexShrink: 1, minWidth: 96 },
});
