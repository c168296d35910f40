import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { numberText } from '../format';
import { makeStyles, radius, space, TOUCH_TARGET } from '../theme';
import { Text } from './Text';

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

/** Puts a hairline between its children. */
export function Divided({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Hairline />}
      {child}
    </Fragment>
  ));
}

interface PanelProps extends ViewProps {
  /** Free content with a margin around it, in place of rows with hairlines between them. */
  padded?: boolean;
}

export function Panel({ padded, style, children, ...rest }: PanelProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.panel, padded && styles.padded, style]}>
      {padded ? children : <Divided>{children}</Divided>}
    </View>
  );
}

interface SectionProps {
  title: string;
  count?: number;
  /** A link or a label at the end of the heading's line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A heading and what stands under it. The heading's line is also the gap to the section above. */
export function Section({ title, count, accessory, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title}>
      <View style={styles.top}>
        <View style={styles.heading}>
          <Text variant="overline" tone="muted" role="heading" style={styles.title}>
            {title}
          </Text>
          {count !== undefined && <Text variant="overline">{numberText(count)}</Text>}
        </View>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: theme.line },
  panel: {
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
    borderRadius: radius.lg,
    backgroundColor: theme.panel,
  },
  padded: { gap: space.md, padding: space.lg },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    marginTop: space.sm,
    paddingLeft: space.xs,
  },
  heading: { flexDirection: 'row', flexShrink: 1, gap: space.sm, paddingVertical: space.sm },
  title: { flexShrink: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
}));
