import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, Column } from '../../../../libs/components';
import type { BeadPrayer } from '../../../../libs/domain/pray/strands';
import { foldText } from '../../../../libs/domain/text';

/** These are recited in Arabic, whatever the app's language. */
const ARABIC: Partial<Record<BeadPrayer, string>> = {
  subhanAllah: 'سُبْحَانَ اللَّهِ',
  alhamdulillah: 'الْحَمْدُ لِلَّهِ',
  allahuAkbar: 'اللَّهُ أَكْبَرُ',
  tahlil: 'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
};

/** What to say on the next bead. */
export function BeadWords({ prayer, mystery }: { prayer: BeadPrayer; mystery?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`pray.prayers.${prayer}.name`);
  const nameRepeatsWords = foldText(name) === foldText(ARABIC[prayer] ?? '');
  return (
    <Column gap="xs" centered>
      {mystery ? (
        <AppText variant="label" tone="accent" centered>
          {mystery}
        </AppText>
      ) : null}
      {ARABIC[prayer] ? (
        <AppText centered accessibilityLanguage="ar" style={styles.arabic}>
          {ARABIC[prayer]}
        </AppText>
      ) : null}
      {!nameRepeatsWords && (
        <AppText variant="prompt" centered>
          {name}
        </AppText>
      )}
      <AppText tone="muted" centered>
        {t(`pray.prayers.${prayer}.words`)}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles(({ font }) => {
  const { fontSize } = font('title');
  // Vowel marks stand above and below the letters.
  return { arabic: { fontSize, lineHeight: Math.round(fontSize * 1.7), writingDirection: 'rtl' } };
});
