// SCAFFOLD
export default function PreviewMapView() {
  return null;
}
