// The `utf8` mode of react-native-fs converts byte by byte in JavaScript, which
// takes seconds on years of records. These leave the work to the engine.

declare function atob(base64: string): string;
declare function btoa(bytes: string): string;
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

const BEYOND_ASCII = /[\u0080-\uffff]+/g;

export const toBase64 = (text: string) =>
  btoa(
    text.replace(BEYOND_ASCII, run =>
      String.fromCharCode(...new TextEncoder().encode(run)),
    ),
  );

/** Throws if the bytes are not UTF-8. */
export const fromBase64 = (base64: string) =>
  atob(base64).replace(BEYOND_ASCII, run => decodeURIComponent(escape(run)));
