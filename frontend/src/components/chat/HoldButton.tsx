import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Icon } from '../Icon';
import type { Recorder } from './useRecorder';

/** `away` is a finger that has slid off, and cancels on lifting. */
export type Hold = 'on' | 'away' | undefined;

export const ACTION_SIZE = 52;

const TAP_MS = 400;
const CANCEL_DISTANCE = 70;

interface Props {
  recorder: Recorder;
  hold: Hold;
  onHold: (hold: Hold) => void;
}

/** Hold to record and lift to send. A tap, a key or a screen reader starts it without holding. */
export function HoldButton({ recorder, hold, onHold }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const origin = useRef({ x: 0, y: 0, at: 0 });
  const isAway = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    Math.hypot(pageX - origin.current.x, pageY - origin.current.y) > CANCEL_DISTANCE;

  function press({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
    origin.current = { x: pageX, y: pageY, at: timestamp };
    onHold('on');
    recorder.start();
  }

  function lift(event: GestureResponderEvent) {
    onHold(undefined);
    if (isAway(event)) recorder.finish('discard');
    else if (event.nativeEvent.timestamp - origin.current.at > TAP_MS) recorder.finish('send');
  }

  // In a browser, a click that no pointer made has a count of 0.
  const withoutPointer =
    Platform.OS === 'web'
      ? { onClick: (click: object) => 'detail' in click && !click.detail && recorder.start() }
      : { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: recorder.start };

  return (
    <View
      accessible
      role="button"
      aria-label={t('voice.record')}
      accessibilityHint={t('voice.recordHint')}
      {...withoutPointer}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={press}
      onResponderMove={(event) => onHold(isAway(event) ? 'away' : 'on')}
      onResponderRelease={lift}
      onResponderTerminate={() => onHold(undefined)}
      style={[styles.button, hold && styles.held]}
    >
      <Icon name="microphone" size={26} color="onBrand" />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: ACTION_SIZE,
    height: ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    userSelect: 'none',
    // Otherwise a phone's browser takes the slide for a scroll.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
  held: { transform: [{ scale: 1.15 }] },
}));
