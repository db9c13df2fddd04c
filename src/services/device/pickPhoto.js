import { launchImageLibraryAsync } from 'expo-image-picker';

const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

/** Opens the system picker with its square crop. The picker needs no library-wide permission. */
export async function pickPhoto() {
  try {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.9,
    });
    if (result.canceled) return { status: 'cancelled' };
    const [{ uri, width, height }] = result.assets;
    return { status: 'picked', uri, width, height };
  } catch (error) {
    if (error.code === PERMISSION_ERROR_CODE) return { status: 'denied' };
    throw error;
  }
}
