import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { permissions } from '../../device/permissions';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** Says what a denied camera or microphone costs, and leads to where it can be allowed. */
export function DeniedNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation('call');
  const { openSettings } = permissions;
  return (
    <Notice tone="warning" message={message}>
      {openSettings ? (
        <Button compact variant="outline" label={t('openSettings')} onPress={openSettings} />
      ) : (
        <Text variant="small">{t('browserSettings')}</Text>
      )}
    </Notice>
  );
}
