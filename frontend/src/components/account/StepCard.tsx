import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../device/Gradient';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { alpha, layout, makeStyles, radius, space, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Emblem, type EmblemProps } from '../Emblem';
import { Column, Row } from '../Stack';
import { StepDots, type Steps } from './StepDots';

interface Props extends EmblemProps {
  steps?: Steps;
  onBack?: () => void;
}

/** One question, in a card on the gradient: the page for everything that comes before the tabs. */
export function StepCard({
  steps,
  onBack,
  children,
  ...question
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // One screen holds several steps, so no navigation announces the next.
  useAnnouncement(question.title);
  return (
    <Gradient colors={gradients.backdrop} role="main" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        <Row gap="none" style={styles.bar}>
          <View style={styles.side}>
            {onBack && (
              <IconButton
                icon="arrow-left"
                label={t('back')}
                color="white"
                onPress={() => onBack()}
              />
            )}
          </View>
          {steps && <StepDots {...steps} />}
          <View style={styles.side} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, { paddingBottom: bottom + space.xxxl }]}
        >
          <Column gap="lg" style={styles.card}>
            <Emblem {...question} heading={1} />
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  bar: {
    height: 56,
    width: '100%',
    maxWidth: layout.formWidth + space.xxxl,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
  },
  side: { flex: 1 },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  card: {
    width: '100%',
    maxWidth: layout.formWidth,
    paddingHorizontal: space.xl,
    paddingTop: 28,
    paddingBottom: space.xl,
    borderRadius: radius.step,
    borderWidth: 1,
    borderColor: alpha(colors.white, 0.1),
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
