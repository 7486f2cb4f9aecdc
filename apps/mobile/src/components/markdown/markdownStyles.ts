import { createThemedStyles, fontFamilies, spacing, typography } from '@/src/theme';

/** Replaces react-native-marked's defaults. `fontWeight` is reset, since each weight is a family. */
export const useTokenStyles = createThemedStyles((colors) => {
  const text = { ...typography.body, color: colors.text, fontWeight: 'normal' } as const;
  const heading = {
    ...text,
    ...typography.heading,
    borderBottomWidth: 0,
    marginBottom: 0,
    paddingBottom: 0,
  };
  const subheading = { ...text, fontFamily: fontFamilies.extraBold, marginBottom: 0 };
  return {
    blockquote: {
      borderLeftColor: colors.primary,
      borderLeftWidth: 3,
      marginTop: spacing.xs,
      opacity: 1,
      paddingLeft: spacing.md,
    },
    codespan: { ...text, backgroundColor: colors.surfaceMuted, fontStyle: 'normal' },
    em: text,
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    hr: { borderBottomColor: colors.border },
    li: text,
    link: {
      ...text,
      color: colors.primary,
      fontFamily: fontFamilies.bold,
      fontStyle: 'normal',
      textDecorationLine: 'underline',
    },
    paragraph: { paddingVertical: 0 },
    strikethrough: text,
    strong: { ...text, fontFamily: fontFamilies.bold },
    text,
  };
});

export const useBlockStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, minWidth: 0 },
  heading: { marginTop: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  listMarker: { minWidth: spacing.lg },
  stack: { gap: spacing.sm },
  tableRow: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
export type BlockStyles = ReturnType<typeof useBlockStyles>;
