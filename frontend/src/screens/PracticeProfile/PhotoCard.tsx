import type { Profile } from '@respite/core/booking/psychologist-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { serverUrl } from '../../device/config';
import { pickPhoto } from '../../device/photoPicker';
import { savePhoto } from '../../services/psychologists';

export function PhotoCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('psychologist');
  const upload = useMutation({
    mutationFn: savePhoto,
    onSuccess: () => toast.success(t('profile.photoSaved')),
  });

  async function choose() {
    const photo = await pickPhoto?.();
    if (photo) upload.mutate(photo);
  }

  return (
    <Card>
      <Row gap="lg">
        <Avatar name={profile.displayName} uri={profile.photoUrl} size={84} />
        <Column gap="sm" align="flex-start" grow>
          {pickPhoto && (
            <Button
              compact
              variant="outline"
              label={t(profile.photoUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
              busy={upload.isPending}
              onPress={choose}
            />
          )}
          <Text variant="caption" color="secondary">
            {pickPhoto ? t('profile.photoHint') : t('profile.photoElsewhere', { url: serverUrl })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
