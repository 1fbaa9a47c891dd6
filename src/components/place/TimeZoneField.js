import Globe from "lucide-react-native/icons/globe";
import { useEffect, useEffectEvent, useRef } from "react";
import { useController } from "react-hook-form";
import { useNearbyTimeZonesQuery } from "../../hooks/usePlaces";
import { formatUtcOffset } from "../../utils/placeFormats";
import FieldFrame from "../form/FieldFrame";
import RadioChips from "../ui/RadioChips";

/** `Chicago time (UTC−6)` */
function formatTimeZone({ timeZone, utcOffsetMinutes }) {
  const zoneName = `${timeZone.split("/").at(-1).replaceAll("_", " ")} time`;
  if (utcOffsetMinutes === undefined) return zoneName;
  return `${zoneName} (${formatUtcOffset(utcOffsetMinutes)})`;
}

function buildOption(zone) {
  return { id: zone.timeZone, name: formatTimeZone(zone), icon: Globe };
}

/**
 * Holds an IANA time zone, chosen from the zones around `point`. It takes the nearest zone when it
 * is empty and whenever the point moves, and is hidden while there is no point.
 */
export default function TimeZoneField({ control, name, point }) {
  const { field, fieldState } = useController({ control, name });
  const { data, error } = useNearbyTimeZonesQuery(point);
  const nearbyZones = data?.items ?? [];
  const nearestZone = nearbyZones[0]?.timeZone ?? null;
  const pointKey = point && `${point.lat},${point.lng}`;
  const previousPointKey = useRef(pointKey);

  const applyNearestZone = useEffectEvent(() => {
    const hasPointMoved = previousPointKey.current !== pointKey;
    previousPointKey.current = pointKey;
    if (hasPointMoved || (nearestZone && !field.value)) field.onChange(nearestZone);
  });
  useEffect(() => applyNearestZone(), [pointKey, nearestZone]);

  if (!point) return null;

  const isValueListed = !field.value || nearbyZones.some((zone) => zone.timeZone === field.value);
  const zones = isValueListed ? nearbyZones : [{ timeZone: field.value }, ...nearbyZones];
  return (
    <FieldFrame
      label="Time zone"
      hint={zones.length > 0 ? "Times are entered and shown in this zone." : "Looking it up…"}
      error={(fieldState.error ?? error)?.message}
    >
      <RadioChips options={zones.map(buildOption)} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
