import { useTranslation } from 'react-i18next';
import { AppText, Screen, ScreenHeader } from '../../components/index.js';
import { PhotoEditor } from './components/PhotoEditor.js';
import { usePhotoEditor } from './hooks/usePhotoEditor.js';

export function PhotosScreen() {
  const { t } = useTranslation();
  const editor = usePhotoEditor();
  return (
    <Screen header={<ScreenHeader title={t('photos.screenTitle')} />}>
      <AppText color="textMuted">{t('photos.subtitle')}</AppText>
      <PhotoEditor editor={editor} />
    </Screen>
  );
}
