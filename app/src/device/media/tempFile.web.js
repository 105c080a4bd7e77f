export const tempFile = (blob, details) => ({
  uri: URL.createObjectURL(blob),
  bytes: blob.size,
  mime: blob.type,
  ...details,
});
