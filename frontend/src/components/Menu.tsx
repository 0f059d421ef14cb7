import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '../device/haptics';
import { makeStyles, radius, space, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

/** A card of rows with a line between each, under an optional caption. */
export function MenuGroup({
  caption,
  children,
}: PropsWithChildren<{ caption?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {caption && (
        <Text variant="chip" color="secondary" heading={2} style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface RowProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  detail?: string;
  /** The present setting, shown at the end. */
  value?: string;
  /** Replaces the chevron. */
  right?: ReactNode;
}

function RowContent({ title, icon, tone, detail, value, right }: RowProps): ReactNode {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} size={38} />}
      <Column gap="none" grow>
        <Text variant="label" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="small" color="secondary" style={{ maxWidth: '45%', textAlign: 'right' }}>
          {value}
        </Text>
      ) : null}
      {right}
    </>
  );
}

/** Without `onPress` it states a fact. */
export function MenuRow({ onPress, ...content }: RowProps & { onPress?: () => void }): ReactNode {
  const styles = useStyles();
  if (!onPress)
    return (
      <Row style={styles.row}>
        <RowContent {...content} />
      </Row>
    );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent right={<Icon name="chevron-right" size={20} color="secondary" />} {...content} />
    </Touchable>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...content
}: RowProps & { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  const styles = useStyles();
  function toggle() {
    haptics.tap();
    onChange(!on);
  }
  return (
    <Touchable role="switch" aria-checked={on} onPress={toggle} style={styles.row}>
      <RowContent {...content} right={<Toggle on={on} />} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  caption: { marginTop: space.md, marginLeft: space.xs },
  group: { padding: 0, gap: 0 },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.border },
  row: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
}));
