import Flag from "lucide-react-native/icons/flag";
import Music from "lucide-react-native/icons/music";
import { formatTrackTime } from "../../utils/numberFormats";
import BlockRow from "../block/BlockRow";
import HeaderMenu from "../ui/HeaderMenu";
import ReportPickerRow from "./ReportPickerRow";
import ReportRow from "./ReportRow";

function describeTrack({ id, title, durationSec }) {
  return { id, name: title, caption: formatTrackTime(durationSec) };
}

/** @param {{profileType: "band" | "venue"}} props `profile` is that band's or venue's public profile. */
export default function ReportOrBlockMenu({ profileType, profile }) {
  const hasOwner = profileType === "band" || profile.verified;
  const title = hasOwner ? "Report or block" : "Report";

  return (
    <HeaderMenu icon={Flag} label={title} variant="floating" title={title} subtitle={profile.name}>
      {(closeMenu) => (
        <>
          <ReportRow
            targetType={profileType}
            target={profile}
            subtitle="Its name, photo, details or conduct"
            onSent={closeMenu}
          />
          {profileType === "band" && (
            <ReportPickerRow
              targetType="track"
              targetIcon={Music}
              targets={profile.tracks.map(describeTrack)}
              onSent={closeMenu}
            />
          )}
          {hasOwner && (
            <BlockRow
              target={{ targetType: profileType, targetId: profile.id }}
              name={profile.name}
              onChange={closeMenu}
            />
          )}
        </>
      )}
    </HeaderMenu>
  );
}
