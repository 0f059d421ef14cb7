import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Gradient } from '../device/Gradient';
import { alpha, layout, makeStyles, radius, space, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
  primary: 'onBrand',
  danger: 'onBrand',
  outline: 'brand',
  text: 'brand',
  quiet: 'secondary',
  dangerText: 'error',
} as const;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof INK;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** A pill 44 high, for rows and empty states. */
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  compact,
  onPress,
  style,
  ...touchable
}: Props): ReactNode {
  const { colors, gradients } = useTheme();
  const styles = useStyles();
  const { disabled } = touchable;
  const ink = disabled ? 'secondary' : INK[variant];
  const bare = variant === 'text' || variant === 'quiet' || variant === 'dangerText';
  const corners = { borderRadius: compact ? radius.round : radius.button };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...touchable}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        corners,
        (compact || bare) && styles.compact,
        !bare && styles[disabled ? 'disabled' : variant],
        style,
      ]}
    >
      {variant === 'primary' && !disabled && (
        <Gradient colors={gradients.button} style={[StyleSheet.absoluteFill, corners]} />
      )}
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={compact || bare ? 'label' : 'button'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** The colour of a disc behind the icon. */
  fill?: ColorName;
  /** Of the whole button; at least 44. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  fill,
  size = layout.touch,
  style,
  ...touchable
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const disc = {
    width: size,
    height: size,
    backgroundColor: fill && colors[fill],
    opacity: touchable.disabled ? 0.4 : 1,
  };
  return (
    <Touchable aria-label={label} {...touchable} style={[styles.disc, disc, style]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tints, shadows }) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: layout.touch, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand, boxShadow: shadows.button },
  danger: { backgroundColor: colors.error },
  outline: { borderWidth: 1.5, borderColor: alpha(colors.brand, 0.45) },
  disabled: { backgroundColor: tints.secondary },
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
}));
