import type { ChallengeDetail } from '@respite/core/challenges/api';
import { MIN_GROUP_SIZE } from '@respite/core/challenges/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/toast';
import { haptics } from '../../device/haptics';
import { useJoinChallenge } from '../../services/challenges';
import { syncHealthNow } from '../../services/healthSync';

export function JoinAction({ challenge }: { challenge: ChallengeDetail }): ReactNode {
  const { t } = useTranslation('challenges');
  const join = useJoinChallenge(challenge.id);
  const { myTeam } = challenge;
  if (!myTeam) return <Notice icon="account-group-outline" message={t('join.noTeam')} />;

  const askAndJoin = async () => {
    const warning =
      myTeam.members < MIN_GROUP_SIZE && t('join.smallTeam', { minimum: MIN_GROUP_SIZE });
    const agreed = await confirm({
      icon: 'account-group-outline',
      title: t('join.title', { team: myTeam.name }),
      message: [warning, t('join.shared')].filter(Boolean).join('\n\n'),
      confirmLabel: t('join.confirm'),
    });
    if (!agreed) return;
    join.mutate(undefined, {
      onSuccess() {
        haptics.success();
        toast.success(t('join.done'));
        void syncHealthNow();
      },
    });
  };
  return <Button label={t('join.action')} busy={join.isPending} onPress={askAndJoin} />;
}
