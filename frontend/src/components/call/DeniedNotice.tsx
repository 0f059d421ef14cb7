import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { permissions } from '../../device/permissions';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Says what a denied camera or microphone costs, and leads to where it can be allowed. */
export function DeniedNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation(['call', 'common']);
  const [guiding, setGuiding] = useState(false);
  const { openSettings } = permissions;
  const close = () => setGuiding(false);
  return (
    <Notice tone="warning" message={message}>
      <Button
        compact
        variant="outline"
        label={t(openSettings ? 'settings.open' : 'settings.find')}
        onPress={openSettings ?? (() => setGuiding(true))}
        style={{ alignSelf: 'flex-start' }}
      />
      {/* A web page may not open the browser's settings, so it says where they are. */}
      <Sheet
        visible={guiding}
        onClose={close}
        icon="tune-variant"
        title={t('settings.title')}
        footer={<Button label={t('common:done')} onPress={close} />}
      >
        <Text color="secondary" center>
          {t('settings.steps')}
        </Text>
      </Sheet>
    </Notice>
  );
}
