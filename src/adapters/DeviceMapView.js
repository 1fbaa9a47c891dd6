// SCAFFOLD
export default function DeviceMapView() {
  return null;
}
