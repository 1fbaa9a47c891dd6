import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";
import { uploadFile } from "./uploadFile";

/** @import { BandCreate, BandProfile, BandUpdate, OwnedBand, PageOwnedBand, RiderDocument, TrackResponse } from "../lib/apiTypes" */

/** @returns {Promise<BandProfile>} */
export function getBandProfile(bandId) {
  return apiClient.get(encodePath`/bands/${bandId}`);
}

/** @returns {Promise<PageOwnedBand>} */
export function listOwnedBands(cursor) {
  return apiClient.get("/me/bands", { params: { cursor } });
}

/** @returns {Promise<OwnedBand>} */
export function getOwnedBand(bandId) {
  return apiClient.get(encodePath`/me/bands/${bandId}`);
}

/**
 * @param {BandCreate} band
 * @returns {Promise<OwnedBand>}
 */
export function createBand(band) {
  return apiClient.post("/bands", band);
}

/**
 * @param {string} bandId
 * @param {BandUpdate} update
 * @returns {Promise<OwnedBand>}
 */
export function updateBand(bandId, update) {
  return apiClient.patch(encodePath`/bands/${bandId}`, update);
}

export function deleteBand(bandId) {
  return apiClient.delete(encodePath`/bands/${bandId}`);
}

/** @returns {Promise<RiderDocument>} */
export function getRiderDocument(bandId, venueId) {
  return apiClient.get(encodePath`/bands/${bandId}/rider`, { params: { venueId } });
}

/** @returns {Promise<OwnedBand>} */
export function uploadBandPhoto(bandId, file, options) {
  return uploadFile(encodePath`/bands/${bandId}/photo`, { fieldName: "photo", file, ...options });
}

/** @returns {Promise<OwnedBand>} */
export function deleteBandPhoto(bandId) {
  return apiClient.delete(encodePath`/bands/${bandId}/photo`);
}

/** @returns {Promise<TrackResponse>} */
export function uploadTrack(bandId, { audio, ...fields }, options) {
  const upload = { fieldName: "audio", file: audio, fields, ...options };
  return uploadFile(encodePath`/bands/${bandId}/tracks`, upload);
}

/** @param {TrackResponse} track */
export function deleteTrack(track) {
  return apiClient.delete(encodePath`/bands/${track.bandId}/tracks/${track.id}`);
}
