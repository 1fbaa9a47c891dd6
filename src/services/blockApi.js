import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { BlockResponse, BlockStatus, BlockTarget, PageBlockResponse } from "../lib/apiTypes" */

/**
 * @param {BlockTarget} target
 * @returns {Promise<BlockResponse>}
 */
export function createBlock(target) {
  return apiClient.post("/blocks", target);
}

/**
 * @param {BlockTarget} target
 * @returns {Promise<BlockStatus>}
 */
export function getBlockStatus(target) {
  return apiClient.get("/blocks/status", { params: target });
}

/** @returns {Promise<PageBlockResponse>} */
export function listBlocks(cursor) {
  return apiClient.get("/blocks", { params: { cursor } });
}

export function deleteBlock(blockId) {
  return apiClient.delete(encodePath`/blocks/${blockId}`);
}
