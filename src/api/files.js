import { api } from './api';
import { REPORT } from './client';

export const { useShareFileMutation } = api.injectEndpoints({
  endpoints: build => ({
    /** Fetches `{url, params}` as a file called `name` and hands it to the share sheet. */
    shareFile: build.mutation({
      queryFn: async ({ name, ...request }, { extra }, _, callServer) => {
        const { data: file, error } = await callServer({ ...request, ...REPORT, download: name });
        if (error) {
          return { error };
        }
        await extra.device.files.share(file);
        return { data: null };
      },
    }),
  }),
});
