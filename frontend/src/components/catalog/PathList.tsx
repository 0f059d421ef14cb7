import type { Session } from '@respite/core/catalog/entities';
import type { Suggestion } from '@respite/core/catalog/next-class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../hooks/usePractice';
import { makeStyles, radius, space } from '../../theme';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Paged } from './Paged';
import { SessionRow } from './SessionRow';

interface Props {
  sessions: Session[];
  next: Suggestion | undefined;
  under: string | undefined;
}

export function PathList({ sessions, next, under }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const { completedIds } = usePractice();
  return (
    <Section title={t('path')}>
      <Paged items={sessions}>
        {(shown) => (
          <View role="list">
            {shown.map((session, at) => {
              const done = completedIds.has(session.id);
              const isNext = session === next?.session;
              return (
                <Row key={session.id} role="listitem" align="stretch">
                  <Column gap="none" align="center" aria-hidden>
                    <View style={[styles.line, at === 0 && styles.unseen]} />
                    <View style={[styles.step, isNext && styles.next, done && styles.done]}>
                      {done ? (
                        <Icon name="check" size={18} color="onBrand" />
                      ) : (
                        <Text
                          variant="micro"
                          color={isNext ? 'onBrand' : 'secondary'}
                          allowFontScaling={false}
                        >
                          {at + 1}
                        </Text>
                      )}
                    </View>
                    <View style={[styles.line, at === sessions.length - 1 && styles.unseen]} />
                  </Column>
                  <View style={styles.row}>
                    <SessionRow
                      session={session}
                      under={under}
                      done={done && 'shown-beside'}
                      accent={isNext}
                      overline={isNext ? t(`suggestion.${next.reason}`) : undefined}
                    />
                  </View>
                </Row>
              );
            })}
          </View>
        )}
      </Paged>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  unseen: { opacity: 0 },
  step: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tints.secondary,
  },
  next: { backgroundColor: colors.brand },
  done: { backgroundColor: colors.success },
  row: { flex: 1, paddingVertical: space.md / 2 },
}));
