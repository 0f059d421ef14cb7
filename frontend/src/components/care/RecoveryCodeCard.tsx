import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { navigate } from '../../navigation/navigate';
import { useAppDispatch, useAppSelector } from '../../store';
import { recoveryCodeSaved } from '../../store/account';
import { makeStyles, radius, space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Point } from '../Point';
import { Row } from '../Stack';
import { Text } from '../Text';

export function RecoveryCodeCard(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'recovery' });
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const code = useAppSelector(({ account }) => account.unsavedRecoveryCode);
  useAnnouncement(code ? t('cardTitle') : undefined);
  if (!code) return null;
  return (
    <Card tone="brand">
      <Point icon="key-outline" title={t('cardTitle')} text={t('message')} />
      <Text variant="h4" center selectable style={styles.code}>
        {code}
      </Text>
      <Row wrap gap="none" justify="space-between">
        <Button
          compact
          variant="outline"
          label={t('saved')}
          onPress={() => dispatch(recoveryCodeSaved())}
        />
        <Button
          variant="text"
          label={t('addAddress')}
          onPress={() => navigate('PrivateAddress')}
          style={styles.link}
        />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  code: {
    paddingVertical: space.md,
    letterSpacing: 0.5,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  link: { paddingHorizontal: space.xs },
}));
