/** The file's bytes under a type of our choosing, whatever it claims to be. */
export const readBlob = async (uri, type) =>
  new Blob([await (await fetch(uri)).blob()], { type });

export const readText = async uri => (await fetch(uri)).text();

export const readDataUrl = async (uri, mime) => {
  const blob = await readBlob(uri, mime);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
};
