import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { Touchable } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { PhotoRef } from '../../../../libs/domain/journal/photo';
import { selectViewablePhotoKey } from '../../../../libs/redux/journal/selectors';
import { PhotoNotice, PhotoPlaceholder } from './PhotoPlaceholder';
import { usePhoto } from './usePhoto';

interface Props extends PhotoRef {
  thumbnail?: boolean;
}

function LoadedPhoto({ thumbnail, ...shown }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const photo = usePhoto(shown);
  const { uri } = photo;
  return (
    <>
      {thumbnail && photo.failed ? (
        <PhotoNotice icon="image-off-outline" />
      ) : (
        <PhotoPlaceholder photo={photo} />
      )}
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
    </>
  );
}

export function PhotoPreview(props: Props) {
  const { thumbnail } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const photoKey = useAppSelector(state => selectViewablePhotoKey(state, props));
  return (
    <View style={[styles.frame, thumbnail && styles.thumbnail]}>
      {photoKey ? (
        <LoadedPhoto key={photoKey} {...props} photoKey={photoKey} />
      ) : (
        <PhotoNotice
          icon="image-sync-outline"
          text={thumbnail ? undefined : t('journal.photo.coming')}
        />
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
  thumbnail: { width: 56, minHeight: 56, borderRadius: radius.badge },
}));
