import type { StaticScreenProps } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../../libs/components';
import type { PhotoRef } from '../../../../libs/domain/journal/photo';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { usePhoto } from './usePhoto';
import { Zoomable } from './Zoomable';

/** `uri` is the preview's, reused to avoid requesting another. */
export function PhotoScreen({ route: { params } }: StaticScreenProps<PhotoRef & { uri: string }>) {
  const { t } = useTranslation();
  const photo = usePhoto(params, params.uri);
  return (
    <Column fill>
      <PhotoPlaceholder photo={photo} />
      {photo.uri && (
        <Zoomable>
          <Image
            {...photo.image}
            accessible
            accessibilityLabel={t('journal.photo.description')}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Zoomable>
      )}
    </Column>
  );
}
