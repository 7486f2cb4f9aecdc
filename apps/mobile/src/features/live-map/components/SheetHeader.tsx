import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Touchable } from '@/src/components/ui/Touchable';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { createThemedStyles, radius, spacing } from '@/src/theme';
import { useFontScale } from '@/src/components/ui/FontScaleLimit';

/** With larger text, "Draw fence" and its icon do not fit on one line of a 320 px screen. */
const MAX_FONT_SCALE_WITH_ICONS = 1.1;

type Props = { toggleLabel: string; onToggle: () => void };

export function SheetHeader({ toggleLabel, onToggle }: Props): ReactElement {
  const { t } = useTranslation('liveMap');
  const styles = useStyles();
  const { role } = useHousehold();
  const hasIcons = useFontScale() <= MAX_FONT_SCALE_WITH_ICONS;
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <Button
          icon={hasIcons ? 'shield-outline' : undefined}
          isCompact
          label={t('sheet.fences')}
          onPress={() => router.push('/fences')}
          variant="plain"
        />
      </View>
      <Touchable aria-label={toggleLabel} onPress={onToggle} style={styles.toggle}>
        <View style={styles.grabber} />
      </Touchable>
      <View style={styles.end}>
        {role === 'owner' && (
          <Button
            icon={hasIcons ? 'pencil-outline' : undefined}
            isCompact
            label={t('sheet.drawFence')}
            onPress={() => router.push('/fences/new')}
            variant="plain"
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  end: { alignItems: 'flex-end', flex: 1 },
  grabber: {
    backgroundColor: colors.controlBorder,
    borderRadius: radius.full,
    height: 4,
    width: 36,
  },
  header: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingTop: 2 },
  start: { alignItems: 'flex-start', flex: 1 },
  toggle: { alignItems: 'center', paddingTop: spacing.sm },
}));
