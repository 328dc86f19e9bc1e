import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { Touchable } from '../../../../libs/components';
import type { PhotoRef } from '../../../../libs/domain/journal/photo';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { usePhoto } from './usePhoto';

/** Give it the photo's key as its React key. */
export function PhotoPreview(shown: PhotoRef) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const photo = usePhoto(shown);
  const { uri } = photo;
  return (
    <View style={styles.frame}>
      <PhotoPlaceholder photo={photo} />
      {uri && (
        <Touchable
          label={t('journal.photo.open')}
          onPress={() => navigate('Photo', { ...shown, uri })}
          style={StyleSheet.absoluteFill}
        >
          <Image
            {...photo.image}
            accessibilityLabel={t('journal.photo.description')}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    minHeight: 200,
    borderRadius: radius.field,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
}));
