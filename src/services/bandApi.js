import apiClient from "../lib/apiClient";
import { uploadFile } from "./uploadFile";

/** @import { BandCreate, BandProfile, BandUpdate, OwnedBand, PageOwnedBand, RiderDocument, TrackResponse } from "../lib/apiTypes" */

const getBandUrl = (bandId) => `/bands/${encodeURIComponent(bandId)}`;

/** @returns {Promise<BandProfile>} */
export function getBandProfile(bandId) {
  return apiClient.get(getBandUrl(bandId));
}

/** @returns {Promise<PageOwnedBand>} */
export function listOwnedBands(cursor) {
  return apiClient.get("/me/bands", { params: { cursor } });
}

/** @returns {Promise<OwnedBand>} */
export function getOwnedBand(bandId) {
  return apiClient.get(`/me${getBandUrl(bandId)}`);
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
  return apiClient.patch(getBandUrl(bandId), update);
}

export function deleteBand(bandId) {
  return apiClient.delete(getBandUrl(bandId));
}

/** @returns {Promise<RiderDocument>} */
export function getRiderDocument(bandId, venueId) {
  return apiClient.get(`${getBandUrl(bandId)}/rider`, { params: { venueId } });
}

/** @returns {Promise<OwnedBand>} */
export function uploadBandPhoto(bandId, file, options) {
  return uploadFile(`${getBandUrl(bandId)}/photo`, { fieldName: "photo", file, ...options });
}

/** @returns {Promise<OwnedBand>} */
export function deleteBandPhoto(bandId) {
  return apiClient.delete(`${getBandUrl(bandId)}/photo`);
}

/** @returns {Promise<TrackResponse>} */
export function uploadTrack(bandId, { audio, ...fields }, options) {
  const upload = { fieldName: "audio", file: audio, fields, ...options };
  return uploadFile(`${getBandUrl(bandId)}/tracks`, upload);
}

/** @param {TrackResponse} track */
export function deleteTrack(track) {
  return apiClient.delete(`${getBandUrl(track.bandId)}/tracks/${track.id}`);
}
