import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { radius, spacing, useColors } from './theme';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card whose children, such as form fields, are spaced apart. */
export function Card({ title, style, children }: CardProps) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {title ? <SectionTitle title={title} /> : null}
      {children}
    </View>
  );
}

/** A card of Row elements with dividers between them. */
export function RowCard({ title, style, children }: CardProps) {
  return (
    <Card title={title} style={[styles.rowCard, !title && styles.untitledRowCard, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="section" color="info">
      {title}
    </Text>
  );
}

export function Divider() {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.card, overflow: 'hidden' },
  rowCard: { gap: 0, paddingBottom: 0 },
  untitledRowCard: { paddingTop: 0 },
});
