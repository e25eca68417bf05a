import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

import { Card, Divider } from "./card";
import { Text, type TextProps } from "./text";

export function SectionTitle({ style, ...props }: TextProps) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      {...props}
      style={[styles.inset, style]}
    />
  );
}

type SectionProps = {
  title?: string;
  footer?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Any content between an overline title and a footnote. */
export function Section({ title, footer, style, children }: SectionProps) {
  return (
    <View style={[styles.section, style]}>
      {title ? <SectionTitle style={styles.title}>{title}</SectionTitle> : null}
      {children}
      {footer ? (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** A section whose direct children are rows in one card, with dividers between them. */
export function ListSection({ children, ...props }: SectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...props}>
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
});
