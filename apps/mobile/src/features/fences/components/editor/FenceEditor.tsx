import type { Position } from '@roamwell/domain/geometry';
import { randomUUID } from 'expo-crypto';
import { router, Stack } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { IconButton } from '@/src/components/ui/IconButton';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { PlaceSearch } from '@/src/features/places/components/PlaceSearch';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { lightColors } from '@/src/theme';

import { useFenceCamera } from '../../hooks/useFenceCamera';
import { useFenceDeletion } from '../../hooks/useFenceDeletion';
import { useFenceForm } from '../../hooks/useFenceForm';
import { saveFence } from '../../outbox/fenceOutbox';
import { createDraftStore } from '../../stores/draftStore';
import { applyMapTap } from '../../utils/applyMapTap';
import { isDensePolygon } from '../../utils/handles';
import type { LocalFence } from '../../utils/mergeFences';
import { FenceMap } from '../FenceMap';
import { AreaChip } from './AreaChip';
import { DetailsPanel } from './DetailsPanel';
import { DraftShape } from './DraftShape';
import { EditorNotice } from './EditorNotice';
import { HandleOverlay } from './HandleOverlay';
import { VertexControls } from './VertexControls';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';

/** On iOS, dragging a handle to the right would otherwise start the back gesture. */
const SCREEN_OPTIONS = { gestureEnabled: false };

/** `originalFence` is the fence as it was when the editor opened, and undefined for a new one. */
type Props = { originalFence: LocalFence | undefined; fences: LocalFence[] };

export function FenceEditor({ originalFence, fences }: Props): ReactElement {
  const { t } = useTranslation('fences');
  const [householdId] = useState(useHousehold().id);
  const [fenceId] = useState(() => originalFence?.id ?? randomUUID());
  const [draft] = useState(() => createDraftStore(originalFence?.polygon ?? []));
  const [areControlsShown, setAreControlsShown] = useState(false);
  const initialPolygon = draft.getInitialState().polygon;
  const polygon = useStore(draft, (state) => state.polygon);
  const canUndo = useStore(draft, ({ history }) => history.length > 0);
  const camera = useFenceCamera(initialPolygon);
  const confirmDeletion = useFenceDeletion(fences);
  const otherFences = useMemo(
    () => fences.filter(({ id, isDeleting }) => id !== fenceId && !isDeleting),
    [fences, fenceId],
  );

  const form = useFenceForm({ originalFence, otherFences, polygon });
  const hasChanges = form.isDirty || polygon !== initialPolygon;
  const releaseDiscardGuard = useDiscardGuard(hasChanges);

  /** The list shows the sync state of what was just saved or deleted. */
  function closeEditor(): void {
    releaseDiscardGuard();
    router.dismissTo('/fences');
  }

  function requestSave(): Promise<void> {
    return form.submitForm({
      async onValid(content, areaAcres) {
        const change = { fenceId, householdId, draft: { content, areaAcres } };
        if (hasChanges || originalFence?.edit?.failure) await saveFence(change, originalFence);
        closeEditor();
      },
      onViolation({ vertexIndexes }) {
        Keyboard.dismiss();
        if (vertexIndexes.length === 0) return;
        draft.setState({ selectedIndex: vertexIndexes[0] });
        const vertices = vertexIndexes.map((index) => polygon[index]);
        camera.revealVertices(vertices, isDensePolygon(polygon));
      },
    });
  }

  async function requestDeletion(): Promise<void> {
    if (originalFence && (await confirmDeletion(originalFence))) closeEditor();
  }

  function handleMapPress(position: Position): void {
    // A new fence is drawn vertex by vertex, in order; a saved one is refined edge by edge.
    const isAppending = !originalFence;
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else applyMapTap(draft, position, camera.viewportStore.getState(), isAppending);
  }

  function toggleControls(): void {
    if (polygon.length > 0) draft.setState({ selectedIndex: draft.getState().selectedIndex ?? 0 });
    setAreControlsShown(!areControlsShown);
  }

  const color = lightColors.tones[form.type].foreground;
  const invalidIndexes = form.violation?.vertexIndexes;
  const titleActions = (
    <>
      <AreaChip draft={draft} />
      {originalFence && (
        <IconButton icon="trash-outline" label={t('deletion.action')} onPress={requestDeletion} />
      )}
    </>
  );
  const mapButtons = (
    <>
      <PlaceSearch
        getCamera={() => camera.viewportStore.getState().camera}
        onSelect={({ position, zoom }) => camera.mapRef.current?.setCamera({ ...position, zoom })}
        variant="button"
      />
      <IconButton
        icon="scan-outline"
        isFloating
        label={t(polygon.length > 0 ? 'editor.showFence' : 'editor.recenter')}
        onPress={() => camera.showOverview(polygon)}
      />
      <IconButton
        icon="move-outline"
        isFloating
        isHighlighted={areControlsShown}
        label={t('controls.toggle')}
        onPress={toggleControls}
      />
      <IconButton
        icon="arrow-undo-outline"
        isDisabled={!canUndo}
        isFloating
        label={t('editor.undo')}
        onPress={draft.getState().undoChange}
      />
    </>
  );

  return (
    <Screen
      footer={
        areControlsShown ? (
          <VertexControls
            camera={camera}
            draft={draft}
            invalidIndexes={invalidIndexes}
            onDone={toggleControls}
          />
        ) : (
          <DetailsPanel form={form} onSave={requestSave} />
        )
      }
      header={
        <TitleBar
          action={titleActions}
          title={t(originalFence ? 'editor.editTitle' : 'editor.newTitle')}
        />
      }
      isScrollable={false}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <FenceMap
        buttons={mapButtons}
        camera={camera}
        draftShape={<DraftShape color={color} draft={draft} />}
        excludedFenceId={fenceId}
        onPress={handleMapPress}
      >
        <HandleOverlay
          color={color}
          draft={draft}
          invalidIndexes={invalidIndexes}
          viewportStore={camera.viewportStore}
        />
        <FontScaleLimit maxScale={1.2}>
          <EditorNotice draft={draft} violation={form.violation} />
        </FontScaleLimit>
      </FenceMap>
    </Screen>
  );
}
