import { useMutation, useQuery } from "@tanstack/react-query";
import * as blockApi from "../services/blockApi";
import { showToast } from "../stores/toastStore";
import usePagedQuery from "./usePagedQuery";

export function useBlocksQuery() {
  return usePagedQuery({ queryKey: ["blocks", "list"], fetchPage: blockApi.listBlocks });
}

/** @param {import("../lib/apiTypes").BlockTarget} target */
export function useBlockStatusQuery(target) {
  return useQuery({
    queryKey: ["blocks", "status", target],
    queryFn: () => blockApi.getBlockStatus(target),
  });
}

export function useBlockMutation() {
  return useMutation({
    mutationFn: blockApi.createBlock,
    onSuccess: (block) => showToast(`${block.label} is blocked`),
  });
}

export function useUnblockMutation() {
  return useMutation({
    mutationFn: (block) => blockApi.deleteBlock(block.id),
    onSuccess: (response, block) => showToast(`${block.label} is unblocked`),
  });
}
