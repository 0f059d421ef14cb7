import type { Session } from '@respite/core/catalog/entities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePosition } from '../../services/playback/nowPlaying';
import { useCaptions } from '../../services/playback/sources';
import { useAppSelector } from '../../store';
import { alpha, layout, makeStyles, radius, space } from '../../theme';
import { Text } from '../Text';

interface Props {
  session: Session;
  /** On a plate of its own, for when it lies over the picture. */
  plate?: boolean;
}

function Line({ session, plate }: Props): ReactNode {
  const styles = useStyles();
  const positionSec = usePosition();
  const cue = useCaptions(session)?.find(
    ({ startSec, endSec }) => startSec <= positionSec && positionSec < endSec,
  );
  return (
    <View style={styles.room}>
      {cue && (
        <Text center style={plate && styles.plate}>
          {cue.text}
        </Text>
      )}
    </View>
  );
}

export function Captions(props: Props): ReactNode {
  const on = useAppSelector((state) => state.player.captionsOn);
  return on && props.session.hasCaptions ? <Line {...props} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  // Room for two lines, so that nothing jumps between cues.
  room: { minHeight: 48, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  plate: {
    maxWidth: layout.maxWidth,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: alpha(colors.page, 0.88),
  },
}));
