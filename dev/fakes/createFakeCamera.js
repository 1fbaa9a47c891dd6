/** Stands in for deviceCamera, which a browser never denies. */
export default function createFakeCamera() {
  let isPermissionGranted = true;

  return {
    requestPermission: async () => isPermissionGranted,

    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
}
