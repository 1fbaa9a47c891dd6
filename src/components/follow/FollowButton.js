import Check from "lucide-react-native/icons/check";
import Heart from "lucide-react-native/icons/heart";
import { useFollow } from "../../hooks/useFollows";
import Button from "../ui/Button";

export default function FollowButton({ bandId, ...buttonProps }) {
  const { isFollowing, toggleFollow } = useFollow(bandId);
  return (
    <Button
      label={isFollowing ? "Following" : "Follow"}
      icon={isFollowing ? Check : Heart}
      variant={isFollowing ? "secondary" : "primary"}
      accessibilityHint={isFollowing ? "Unfollows the band" : "Tells you about the band's new gigs"}
      onPress={toggleFollow}
      {...buttonProps}
    />
  );
}
