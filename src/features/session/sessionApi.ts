import {generatedApi} from '../../api/generated';

export const sessionApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: {providesTags: ['Me']},
    setPassword: {invalidatesTags: ['Me']},
    // A response to `getMe` that predates the update can arrive after it.
    updateMe: {invalidatesTags: ['Me']},
  },
});
