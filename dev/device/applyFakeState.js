/** Wraps device modules so that commanded denials and offline state take precedence. */
export function applyFakeState(deviceModules, fakeState) {
  function subscribeToConnectivity(listener) {
    let isDeviceOnline = true;
    const reportConnectivity = () => listener(isDeviceOnline && !fakeState.getState().isOffline);
    const unsubscribers = [
      fakeState.subscribe('isOffline', reportConnectivity),
      deviceModules.subscribeToConnectivity((isOnline) => {
        isDeviceOnline = isOnline;
        reportConnectivity();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    ...deviceModules,
    requestCameraPermission: async () =>
      !fakeState.getState().isCameraDenied && deviceModules.requestCameraPermission(),
    pickPhoto: async () =>
      fakeState.getState().arePhotosDenied ? { status: 'denied' } : deviceModules.pickPhoto(),
    subscribeToConnectivity,
  };
}
