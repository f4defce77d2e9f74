import { DEFAULT_LANGUAGE, LANGUAGES } from '@ambervial/domain/languages';

/** The language that the request asks for, or else the one in the caller's profile. */
export const languageOf = request => {
  const own = request.caller?.person.language ?? DEFAULT_LANGUAGE;
  return request.acceptsLanguages(own, ...LANGUAGES) || own;
};
