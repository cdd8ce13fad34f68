/** What a native module's rejection looks like in JavaScript. */
export const nativeError = code => Object.assign(new Error(code), {code});
