import type { Goal } from '@respite/core/accounts/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalChoice } from '../../components/account/GoalChoice';
import { Button } from '../../components/Button';
import { MenuGroup, MenuRow, SwitchRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { useUpdateUser, useUser } from '../../services/account';

export function PracticeGroup(): ReactNode {
  const { t } = useTranslation(['account', 'joining', 'common']);
  const { goals, hideStreak } = useUser();
  const update = useUpdateUser();
  const [draft, setDraft] = useState<Goal[]>();
  const close = () => setDraft(undefined);
  const saving = update.isPending ? update.variables : undefined;
  return (
    <>
      <MenuGroup caption={t('profile.practice')}>
        <MenuRow
          icon="target"
          title={t('settings.goals')}
          detail={
            goals.map((goal) => t(`joining:goals.${goal}`)).join(', ') || t('settings.noGoals')
          }
          onPress={() => setDraft(goals)}
        />
        <SwitchRow
          icon="fire"
          tone="warning"
          title={t('settings.showStreak')}
          detail={t('settings.showStreakDetail')}
          on={!(saving?.hideStreak ?? hideStreak)}
          onChange={(shown) => update.mutate({ hideStreak: !shown })}
        />
      </MenuGroup>
      {draft && (
        <Sheet
          visible
          onClose={close}
          title={t('settings.goals')}
          footer={
            <Button
              label={t('common:save')}
              busy={update.isPending}
              onPress={() => update.mutate({ goals: draft }, { onSuccess: close })}
            />
          }
        >
          <GoalChoice goals={draft} onChange={setDraft} />
        </Sheet>
      )}
    </>
  );
}
