import { type PropsWithChildren, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { openUrl } from './systemActions';
import { type Colors, fontFamilies, radius, spacing, typography, useColors } from './theme';

const MIN_COLUMN_WIDTH = 86;
const ALLOWED_LINK = /^(https?|mailto|tel):/i;

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={styles.heading}>
    {children}
  </View>
);

/** A table with more columns than fit the screen scrolls sideways. */
function Table({ columnCount, children }: PropsWithChildren<{ columnCount: number }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView horizontal style={styles.tableFrame} contentContainerStyle={styles.table}>
      <View style={[styles.table, { width: columnCount * MIN_COLUMN_WIDTH * fontScale }]}>{children}</View>
    </ScrollView>
  );
}

const renderTable: RenderFunction = (node, children) => (
  <Table key={node.key} columnCount={node.children[0]?.children[0]?.children.length ?? 1}>
    {children}
  </Table>
);

const RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  table: renderTable,
  // An image would make the reader's phone call a third party, and would be missing offline.
  image: () => null,
};

export function MarkdownView({ markdown }: { markdown: string }) {
  const colors = useColors();
  const elementStyles = useMemo(() => buildElementStyles(colors), [colors]);
  return (
    <Markdown style={elementStyles} rules={RULES} onLinkPress={openLink}>
      {markdown}
    </Markdown>
  );
}

/** Returns false, which tells the library not to open `url` itself. */
function openLink(url: string): boolean {
  if (ALLOWED_LINK.test(url)) openUrl(url);
  return false;
}

function buildElementStyles(colors: Colors) {
  const code = { backgroundColor: colors.inset, borderWidth: 0, borderRadius: radius.badge };
  const cell = { paddingHorizontal: 6, paddingVertical: spacing.sm };
  return StyleSheet.create({
    body: { ...typography.message, lineHeight: 24, color: colors.text },
    paragraph: { marginTop: spacing.xs, marginBottom: spacing.sm },
    heading1: typography.sheetTitle,
    heading2: { ...typography.section, color: colors.info },
    heading3: typography.strong,
    strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    link: { color: colors.info },
    list_item: { marginVertical: spacing.xs },
    bullet_list_icon: { marginLeft: spacing.xs, color: colors.info },
    ordered_list_icon: { marginLeft: 0, color: colors.info, fontFamily: fontFamilies.bold },
    blockquote: {
      marginLeft: 0,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
      borderLeftWidth: 0,
      borderRadius: radius.control,
      backgroundColor: colors.infoBackground,
    },
    thead: { backgroundColor: colors.inset, borderTopLeftRadius: radius.badge, borderTopRightRadius: radius.badge },
    tr: { borderColor: colors.divider },
    th: { ...cell, ...typography.badge, color: colors.neutral },
    td: { ...cell, ...typography.label, fontFamily: fontFamilies.regular },
    hr: { marginVertical: spacing.md, backgroundColor: colors.divider },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
  });
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.xs },
  tableFrame: { flexGrow: 0, marginVertical: spacing.sm },
  table: { flexGrow: 1 },
});
