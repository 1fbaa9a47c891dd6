import { useMutation, useQuery } from "@tanstack/react-query";
import queryClient from "../lib/queryClient";
import * as followApi from "../services/followApi";
import { useUserId } from "../stores/authStore";
import { useAskNotificationPermission } from "./useNotificationPermission";
import usePagedQuery from "./usePagedQuery";
import useRequireAccount from "./useRequireAccount";

const FOLLOWED_BANDS_KEY = ["followedBands"];
const getFollowStatusKey = (userId, bandId) => ["followStatus", userId, bandId];

export function useFollowedBandsQuery() {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: [...FOLLOWED_BANDS_KEY, userId],
    fetchPage: followApi.listFollowedBands,
    gcTime: Infinity,
    meta: { isPersisted: true, maxPersistedPages: 1 },
  });
}

/**
 * `isFollowing` and `followerCount` change at once, and revert if the request fails.
 * `followerCount` is undefined for a guest and until the status has loaded. Pass `knownStatus`
 * in a list, so that each row does not request its own.
 */
export function useFollow(bandId, knownStatus) {
  const userId = useUserId();
  const requireAccount = useRequireAccount();
  const askNotificationPermission = useAskNotificationPermission();
  const { data: status = knownStatus } = useQuery({
    queryKey: getFollowStatusKey(userId, bandId),
    queryFn: () => followApi.getFollowStatus(bandId),
    enabled: userId !== null && !knownStatus,
  });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (change) =>
      change.isFollowing
        ? followApi.followBand(change.bandId)
        : followApi.unfollowBand(change.bandId),
    async onSuccess(savedStatus) {
      const queryKey = getFollowStatusKey(userId, savedStatus.bandId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, savedStatus);
      if (savedStatus.isFollowing) askNotificationPermission();
    },
    // A scope sends rapid changes in order.
    scope: { id: "follows" },
    meta: { invalidates: [FOLLOWED_BANDS_KEY] },
  });

  const isSavedFollowing = status?.isFollowing ?? false;
  const isChanging = isPending && variables.bandId === bandId;
  const isFollowing = isChanging ? variables.isFollowing : isSavedFollowing;
  return {
    isFollowing,
    followerCount: status && status.followerCount + Number(isFollowing) - Number(isSavedFollowing),
    toggleFollow: () => requireAccount(() => mutate({ bandId, isFollowing: !isFollowing })),
  };
}
