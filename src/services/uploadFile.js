import apiClient from "../lib/apiClient";

// Covers a 60 MB track on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

/**
 * @typedef {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} UploadOptions
 */

/**
 * Posts a multipart form. React Native streams the `{uri}` part from disk.
 *
 * @param {string} url
 * @param {UploadOptions & {fieldName: string, file: import("./filePickers").PickedFile, fields?: Record<string, string>}} upload
 */
export function uploadFile(url, { fieldName, file, fields = {}, onProgress, signal }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });

  return apiClient.post(url, form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
