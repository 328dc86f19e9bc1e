import { useTranslation } from 'react-i18next';
import { radius, space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, Column, Icon, Row } from '../../../../libs/components';
import type { SharedRequest } from '../../../../libs/domain/requests/request';
import { clipStackedMarks } from '../../../../libs/domain/text';

/** A request's text, and its answer if it has one. */
export function RequestWords({ request: { text, answer } }: { request: SharedRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <AppText>{clipStackedMarks(text)}</AppText>
      {answer !== null && (
        <Column gap="xs" style={styles.answer}>
          <Row gap="xs">
            <Icon name="white-balance-sunny" size={18} tone="accent" />
            <AppText variant="label" tone="accent">
              {t('requests.answered')}
            </AppText>
          </Row>
          {answer ? <AppText>{clipStackedMarks(answer)}</AppText> : null}
        </Column>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  answer: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.accentTint },
}));
