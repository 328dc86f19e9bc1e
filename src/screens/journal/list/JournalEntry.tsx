import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Card, Column, Icon, Row, Touchable } from '../../../../libs/components';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { excerptOf } from '../../../../libs/domain/journal/search';
import { formatDate } from '../../../../libs/localization/formats';
import { ReflectionTags } from '../ReflectionTags';
import { Tag } from '../Tag';

interface Props {
  reflection: Reflection;
  terms?: string[];
  /** Shown in place of the date. */
  title?: string;
}

export const JournalEntry = memo(({ reflection, terms = [], title }: Props) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const date = title ?? formatDate(reflection.localDate, 'full');
  const text = excerptOf(reflection, terms).replace(/\s+/g, ' ');
  return (
    <Touchable
      label={t('journal.list.entry', { date, text })}
      onPress={() => navigate('DayDetail', { date: reflection.localDate })}
      style={styles.entry}
    >
      <Card>
        <Row>
          <Column fill>
            <AppText variant="label" tone="accent">
              {date}
            </AppText>
          </Column>
          <Icon name="chevron-right" tone="muted" />
        </Row>
        <AppText numberOfLines={4}>{text}</AppText>
        <ReflectionTags reflection={reflection}>
          {reflection.photoKey && <Tag icon="image-outline" label={t('journal.card.photo')} />}
        </ReflectionTags>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({ entry: { marginBottom: space.md } });
