import { api } from './api';

const post = url => body => ({ url, method: 'POST', body });

export const {
  useRequestCodeMutation,
  useSignInMutation,
  useResetPasswordMutation,
  useFinishSignUpMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({ query: post('/auth/codes') }),
    signIn: build.mutation({ query: post('/auth/sign-in') }),
    resetPassword: build.mutation({ query: post('/auth/password-resets') }),
    finishSignUp: build.mutation({ query: post('/auth/sign-up'), invalidatesTags: ['me'] }),
  }),
});
