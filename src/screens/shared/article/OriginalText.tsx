import { themedStyles } from '../../../../libs/common/theme';
import { AppText } from '../../../../libs/components';

/** Japanese comes before Chinese, whose characters it shares. */
const SCRIPTS = [
  { language: 'ar', letters: /[\u0621-\u064a]/, rightToLeft: true },
  { language: 'he', letters: /[\u05d0-\u05ea]/, rightToLeft: true },
  { language: 'hi', letters: /[\u0905-\u0939]/, rightToLeft: false },
  { language: 'pa', letters: /[\u0a05-\u0a39]/, rightToLeft: false },
  { language: 'ja', letters: /[\u3041-\u3096]/, rightToLeft: false },
  { language: 'zh', letters: /[\u4e00-\u9fff]/, rightToLeft: false },
];

/** Words in their own script, set in its direction whichever way the app runs. */
export function OriginalText({ text }: { text: string }) {
  const styles = useStyles();
  const script = SCRIPTS.find(({ letters }) => letters.test(text));
  return (
    <AppText
      variant="passage"
      accessibilityLanguage={script?.language}
      style={[script && styles.roomy, script?.rightToLeft && styles.rightToLeft]}
    >
      {text}
    </AppText>
  );
}

const useStyles = themedStyles(({ font }) => {
  const { fontSize } = font('passage');
  return {
    roomy: { fontSize: fontSize * 1.2, lineHeight: Math.round(fontSize * 2.1) },
    rightToLeft: {
      // Vowel marks stand above and below the letters.
      fontSize: fontSize * 1.35,
      lineHeight: Math.round(fontSize * 2.5),
    },
  };
});
