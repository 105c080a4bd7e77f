import { authApi } from './auth';
import { createClient } from './client';
import { mediaApi } from './media';
import { syncApi } from './sync';

/** Every call to one server, as one engineer. Failures are `ApiError`s. */
export const createApi = ({ files, ...settings }) => {
  const client = createClient(settings);
  return { ...authApi(client), ...syncApi(client), ...mediaApi(client, files) };
};
