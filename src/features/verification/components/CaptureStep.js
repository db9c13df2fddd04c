import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  Notice,
  PageTitle,
  Screen,
  StateView,
  Touchable,
} from '../../../components/index.js';
import { createThemedStyles, radii } from '../../../theme/index.js';
import { useCameraPermission } from '../hooks/useCameraPermission.js';
import { useIdCamera } from '../hooks/useIdCamera.js';
import { Viewfinder } from './Viewfinder.js';

function ShutterButton(touchableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable label={t('verification.capture.shutter')} style={styles.ring} {...touchableProps}>
      <View style={styles.shutter}>
        <Icon name="camera" size={28} color="onAccent" />
      </View>
    </Touchable>
  );
}

function CameraState({ header, state, action }) {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <StateView
        art="camera"
        title={t(`verification.capture.${state}.title`)}
        message={t(`verification.capture.${state}.message`)}
        action={action}
      />
    </Screen>
  );
}

/** Photographs `subject`, which is 'selfie' or a document type. */
export function CaptureStep({ header, subject, onCapture }) {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const camera = useIdCamera(onCapture);
  const textKey = `verification.capture.${subject === 'selfie' ? 'selfie' : 'document'}`;

  if (permission.isDenied) {
    const action = { label: t('common.openSettings'), onPress: permission.openSettings };
    return <CameraState header={header} state="denied" action={action} />;
  }
  if (camera.hasFailed) {
    const action = { label: t('common.retry'), onPress: camera.restartCamera };
    return <CameraState header={header} state="unavailable" action={action} />;
  }

  return (
    <Screen
      header={header}
      footer={<ShutterButton isDisabled={!camera.canCapture} onPress={camera.capturePicture} />}
    >
      <PageTitle
        title={t(`${textKey}.title`)}
        subtitle={t(`verification.capture.instructions.${subject}`)}
      />
      <Viewfinder
        subject={subject}
        isActive={permission.isGranted}
        cameraProps={camera.cameraProps}
      />
      <Notice icon="bulb" message={t(`${textKey}.tip`)} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignSelf: 'center',
    padding: 4,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  shutter: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
