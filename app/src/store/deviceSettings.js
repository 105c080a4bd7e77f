const DATABASE = 'fieldjob';

/** Values that belong to the phone, whoever is signed in. */
export const readSetting = async (storage, key) => {
  const found = await storage.open(DATABASE).getMany([key]);
  return JSON.parse(found[key] ?? null);
};

export const writeSetting = (storage, key, value) =>
  storage.open(DATABASE).setMany({ [key]: JSON.stringify(value) });
