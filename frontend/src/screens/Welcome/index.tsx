import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmergencyLink } from '../../components/emergency/EmergencyLink';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { navigate } from '../../navigation/navigate';
import { layout } from '../../theme';
import { Daybreak } from './Daybreak';

export default function Welcome(): ReactNode {
  const { t } = useTranslation(['joining', 'common']);
  return (
    <Screen onBack={null} offlineNotice={null}>
      <Column
        gap="xxl"
        style={{ flexGrow: 1, width: '100%', maxWidth: layout.formWidth, alignSelf: 'center' }}
      >
        <Column align="center" justify="center" gap="xxxl" style={{ flexGrow: 1 }}>
          <Daybreak />
          <Column gap="sm">
            <Text variant="display" heading={1} center>
              {t('common:appName')}
            </Text>
            <Text color="secondary" center style={{ maxWidth: 300 }}>
              {t('welcome.tagline')}
            </Text>
          </Column>
        </Column>
        <Column gap="xs">
          <Button label={t('welcome.join')} onPress={() => navigate('Invite')} />
          <Button
            variant="text"
            label={t('welcome.signIn')}
            onPress={() => navigate('SignIn')}
            style={{ marginTop: 4 }}
          />
          <EmergencyLink />
        </Column>
      </Column>
    </Screen>
  );
}
