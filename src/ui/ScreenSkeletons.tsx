/** The loading states of screens, each in the shape of the content that replaces it. */
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Card, RowCard } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { spacing } from './theme';

const TITLE_WIDTHS = ['80%', '65%', '90%', '70%'] as const;
const LABEL_WIDTHS = ['30%', '22%', '38%'] as const;
const PARAGRAPH_LINE_WIDTHS = ['100%', '94%', '98%', '60%'] as const;

/** `hasAmount` adds a headline amount above the rows. */
export function ListSkeleton({ hasAmount }: { hasAmount?: boolean }) {
  return (
    <Skeleton style={styles.page}>
      <RowBlocks hasAmount={hasAmount} />
    </Skeleton>
  );
}

/** A list whose rows have no icon. */
export function TextListSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <TextRowBlocks />
    </Skeleton>
  );
}

/** A list among cards that have already loaded. */
export function CardSkeleton() {
  return (
    <Skeleton>
      <RowBlocks />
    </Skeleton>
  );
}

export function FormSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <Card>
        {LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.lines}>
            <SkeletonBlock width={width} height={14} />
            <SkeletonBlock width="100%" height={50} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

/** A summary card above a card of details. */
export function DetailsSkeleton({ isCentered }: { isCentered?: boolean }) {
  return (
    <Skeleton style={styles.page}>
      <Card style={isCentered && styles.centeredSummary}>
        <SkeletonBlock width="30%" height={22} />
        <SkeletonBlock width="65%" height={36} />
        <SkeletonBlock width="50%" height={16} />
      </Card>
      <TextRowBlocks />
    </Skeleton>
  );
}

export function ArticleSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <Card style={styles.article}>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={styles.paragraph}>
            <SkeletonBlock width={titleWidth} height={22} />
            {PARAGRAPH_LINE_WIDTHS.map((width) => (
              <SkeletonBlock key={width} width={width} height={12} />
            ))}
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

/** Four tiles above a list. */
export function TileSkeleton() {
  const tilePair = (
    <View style={styles.tilePair}>
      {TITLE_WIDTHS.slice(0, 2).map((width) => (
        <Card key={width} style={styles.fill}>
          <SkeletonBlock width={44} height={44} />
          <LineBlocks titleWidth={width} />
        </Card>
      ))}
    </View>
  );
  return (
    <Skeleton style={styles.page}>
      <View style={styles.lines}>
        {tilePair}
        {tilePair}
      </View>
      <TextRowBlocks />
    </Skeleton>
  );
}

function RowBlocks({ hasAmount }: { hasAmount?: boolean }) {
  return (
    <RowCard>
      {hasAmount && (
        <View style={[styles.lines, styles.textRow]}>
          <SkeletonBlock width="60%" height={16} />
          <SkeletonBlock width="55%" height={40} />
        </View>
      )}
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={44} height={44} />
          <View style={styles.fill}>
            <LineBlocks titleWidth={width} />
          </View>
          <SkeletonBlock width={56} height={16} />
        </View>
      ))}
    </RowCard>
  );
}

function TextRowBlocks() {
  return (
    <RowCard>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.textRow}>
          <LineBlocks titleWidth={width} />
        </View>
      ))}
    </RowCard>
  );
}

function LineBlocks({ titleWidth }: { titleWidth: DimensionValue }) {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width={titleWidth} height={14} />
      <SkeletonBlock width="50%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexShrink: 1, gap: spacing.md, padding: spacing.md, overflow: 'hidden' },
  fill: { flex: 1 },
  lines: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  textRow: { paddingVertical: spacing.lg },
  centeredSummary: { alignItems: 'center', paddingVertical: spacing.xl },
  article: { gap: spacing.xl },
  paragraph: { gap: spacing.md },
  tilePair: { flexDirection: 'row', gap: spacing.sm },
});
