import { useTranslation } from 'react-i18next';
import { PromptCard, Screen } from '../../../libs/components';

export function LeaderboardScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PromptCard
        icon="podium"
        title={t('leaderboard.allTime.emptyTitle')}
        body={t('leaderboard.allTime.emptyBody')}
      />
    </Screen>
  );
}
